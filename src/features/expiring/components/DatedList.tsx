import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';

import { LotRow } from '@/features/lots/components/LotRow';
import { useSettings, useToday } from '@/providers/CalendarProvider';
import { usePages } from '@/providers/reads';
import { Button, IconButton } from '@/shared/components/Button';
import { Cluster, SectionTitle } from '@/shared/components/layout';
import { PagedList } from '@/shared/components/PagedList';
import { Blank } from '@/shared/components/states';
import { expiryStatus } from '@/stock/rules/expiry';
import { lotName } from '@/stock/rules/lotIdentity';

import { readExpiringPage, type ExpiringGroup, type ExpiringLot } from '../data/expiring.repository';
import { LotActionsSheet, shipFirst } from './LotActionsSheet';

const BLANKS: Record<ExpiringGroup, { title: string; message: string }> = {
  all: { title: 'No stock yet', message: 'Lots show here as you receive them, the earliest expiry first.' },
  expired: {
    title: 'Nothing has expired',
    message: 'A lot shows here from the day after its expiry. Due has what to sell first.',
  },
  due: { title: 'Nothing is due', message: 'A lot shows here once it enters the warning window, which is in Settings.' },
  later: { title: 'Nothing expires later', message: 'Lots beyond the warning window, or with no expiry, show here.' },
};

export interface ListProps {
  words: string[];
  reduced: boolean | undefined;
  header: ReactNode;
}

export const isNarrowed = ({ words, reduced }: ListProps) => words.length > 0 || reduced !== undefined;

export function NothingFound() {
  return <Blank icon="magnify" title="Nothing found" message="Try another name or lot number, or another filter." />;
}

/** Lots by their expiry, the earliest first. */
export function DatedList({ group, ...list }: ListProps & { group: ExpiringGroup }) {
  const today = useToday();
  const { warnDays } = useSettings();
  const [chosen, setChosen] = useState<ExpiringLot | null>(null);
  const query = { group, today, warnDays, words: list.words, reduced: list.reduced };
  const lots = usePages<ExpiringLot>(['expiring', query], (sql, after) => readExpiringPage(sql, query, after));
  const statusOf = (lot: ExpiringLot) => expiryStatus(lot.expiry, today, warnDays);
  const titles = { expired: 'Expired', due: `Due within ${warnDays} days`, later: 'Later' };
  return (
    <>
      <PagedList
        {...lots}
        startOver={JSON.stringify([group, list.words])}
        header={list.header}
        keyOf={(lot) => lot.id}
        groupOf={statusOf}
        renderGroupTitle={(lot) => (
          <Cluster spread>
            <SectionTitle>{titles[statusOf(lot)]}</SectionTitle>
            {/* It takes every expired lot, so it is not offered over a list that shows only some. */}
            {statusOf(lot) === 'expired' && !isNarrowed(list) && (
              <Button compact variant="secondary" label="Write off all" onPress={() => router.push('/write-off-expired')} />
            )}
          </Cluster>
        )}
        renderRow={(lot) => (
          <LotRow
            lot={lot}
            itemName={lot.itemName}
            measure={lot}
            note={lot.reduced ? 'Reduced' : undefined}
            withDValue
            onPress={() => router.push(shipFirst(lot))}
            aside={
              <IconButton
                icon="dots-vertical"
                label={`More for ${lotName(lot)} of ${lot.itemName}`}
                onPress={() => setChosen(lot)}
              />
            }
          />
        )}
        empty={isNarrowed(list) ? <NothingFound /> : <Blank icon="check" {...BLANKS[group]} />}
      />
      {chosen && <LotActionsSheet lot={chosen} onClose={() => setChosen(null)} />}
    </>
  );
}
