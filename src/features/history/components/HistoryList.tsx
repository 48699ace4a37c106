import type { ReactNode } from 'react';

import { useToday } from '@/providers/CalendarProvider';
import { usePages } from '@/providers/reads';
import { useMoney } from '@/providers/settings';
import { SectionTitle } from '@/shared/components/layout';
import { PagedList } from '@/shared/components/PagedList';
import { Txt } from '@/shared/components/Txt';
import type { Scale } from '@/stock/rules/quantity';

import { readHistoryPage, type HistoryEntry, type HistoryScope } from '../data/history.repository';
import { entryWords } from '../entryWords';
import { OperationRow } from './OperationRow';

interface Props {
  scope: HistoryScope;
  scale: Scale;
  /** The rest of the screen, which scrolls away above the history. */
  children: ReactNode;
}

/** An item's or a lot's operations, newest first, each with the balance that it left. */
export function HistoryList({ scope, scale, children }: Props) {
  const history = usePages<HistoryEntry>(['history', scope], (sql, after) => readHistoryPage(sql, scope, after));
  const context = { of: scope.of, scale, today: useToday(), money: useMoney() };
  return (
    <PagedList
      {...history}
      lean
      firstRows={4}
      header={
        <>
          {children}
          <SectionTitle>History</SectionTitle>
        </>
      }
      keyOf={(entry) => entry.id}
      renderRow={(entry) => (
        <OperationRow
          kind={entry.kind}
          recordId={entry.recordId}
          recordKind={entry.recordKind}
          undone={entry.undoneBy !== null}
          {...entryWords(entry, context)}
        />
      )}
      empty={<Txt variant="meta">Nothing has been booked yet.</Txt>}
    />
  );
}
