import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';

import type { SqlLedger } from '@/database/repository';
import { afterSaving } from '@/shared/hooks/useSaving';
import { required } from '@/shared/utils/errors';

export const LedgerContext = createContext<SqlLedger | null>(null);

export function useLedger(): SqlLedger {
  return required(use(LedgerContext), 'LedgerProvider');
}

// Reads are local: they never wait for a network, never go stale unless the ledger changes, and are not kept once
// their screen has gone. One that fails takes its screen down, which is better than a figure that may be old.
const READ_OPTIONS = { networkMode: 'always', staleTime: Infinity, gcTime: 0, retry: false, throwOnError: true } as const;

/** Gives screens the ledger once it is open, and reads their data again after every change to it. */
export function LedgerProvider({ ledger, children }: { ledger: SqlLedger | null; children: ReactNode }) {
  const [reads] = useState(() => new QueryClient({ defaultOptions: { queries: READ_OPTIONS } }));
  // A form that has just been saved would be drawn again before its confirmation.
  useEffect(() => ledger?.database.onChange(() => void afterSaving().then(() => reads.invalidateQueries())), [ledger, reads]);
  return (
    <LedgerContext value={ledger}>
      <QueryClientProvider client={reads}>{children}</QueryClientProvider>
    </LedgerContext>
  );
}

/**
 * The key with which a form books `content`. However often Save is tapped, the same content books once; other content
 * gets another key, so that it can never be taken for a repeat and dropped.
 */
export function useBookingKey(content?: unknown): string {
  const { newId } = useLedger();
  const text = JSON.stringify(content);
  const [booking, setBooking] = useState(() => ({ text, key: newId() }));
  if (booking.text !== text) setBooking({ text, key: newId() });
  return booking.key;
}
