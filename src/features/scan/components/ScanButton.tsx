import { useIsFocused } from 'expo-router';
import { useState } from 'react';
import { Platform } from 'react-native';

import type { Sql } from '@/database/connection';
import { useToday } from '@/providers/CalendarProvider';
import { useLedger } from '@/providers/LedgerProvider';
import type { ScannedCode } from '@/services/scanner/types';
import { IconButton } from '@/shared/components/Button';
import { Sheet } from '@/shared/components/Sheet';

import { lookUp, type Match } from '../lookUp';
import { ScanPanel } from './ScanPanel';

const SHEET_CLOSING_MS = 150;

interface Props<Result> {
  label: string;
  /** What the form needs from a code. A refusal is shown in the sheet, which stays open for another try. */
  resolve(sql: Sql, match: Match): Promise<Result>;
  onResult(result: Result): void;
}

/** A round button that scans one code for the form that it is in. It only reads the ledger. */
export function ScanButton<Result>({ label, resolve, onResult }: Props<Result>) {
  const { database } = useLedger();
  const today = useToday();
  const focused = useIsFocused();
  const [open, setOpen] = useState(false);

  async function take(code: ScannedCode) {
    const result = await database.read(async (sql) => resolve(sql, await lookUp(sql, code, today)));
    setOpen(false);
    // The result may open another sheet, which iOS will not present while this one is still going.
    if (Platform.OS === 'ios') setTimeout(() => onResult(result), SHEET_CLOSING_MS);
    else onResult(result);
  }

  return (
    <>
      <IconButton icon="barcode-scan" label={label} onPress={() => setOpen(true)} />
      {open && focused && (
        <Sheet list title={label} onClose={() => setOpen(false)}>
          <ScanPanel active onCode={take} />
        </Sheet>
      )}
    </>
  );
}
