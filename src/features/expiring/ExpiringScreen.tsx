import { router } from 'expo-router';

import { LotRow } from '@/features/lots/components/LotRow';
import type { NamedLot } from '@/features/lots/data/lots.repository';
import { useSettings, useToday } from '@/providers/CalendarProvider';
import { usePages } from '@/providers/reads';
import { Button, IconButton } from '@/shared/components/Button';
import { ChipChoice } from '@/shared/components/Chip';
import { Cluster, SectionTitle } from '@/shared/components/layout';
import { PagedList } from '@/shared/components/PagedList';
import { Screen } from '@/shared/components/Screen';
import { Blank } from '@/shared/components/states';
import { useParams } from '@/shared/hooks/useParams';
import { expiryStatus } from '@/stock/rules/expiry';
import { lotName } from '@/stock/rules/lotIdentity';

import { readExpiringPage, type ExpiringGroup } from './data/expiring.repository';

const GROUPS: { value: ExpiringGroup; label: string }[] = [
  { value: 'all', label: 'All' },
  { value: 'expired', label: 'Expired' },
  { value: 'due', label: 'Due' },
  { value: 'later', label: 'Later' },
];

const BLANKS: Record<ExpiringGroup, { title: string; message: string }> = {
  all: { title: 'No stock yet', message: 'Lots show here as you receive them, the earliest expiry first.' },
  expired: {
    title: 'Nothing has expired',
    message: 'A lot shows here from the day after its expiry. Due has what to sell first.',
  },
  due: { title: 'Nothing is due', message: 'A lot shows here once it enters the warning window, which is in Settings.' },
  later: { title: 'Nothing expires later', message: 'Lots beyond the warning window, or with no expiry, show here.' },
};

function ExpiringRow({ lot }: { lot: NamedLot }) {
  const writeOff = () => router.push({ pathname: '/lot/write-off', params: { id: lot.id } });
  return (
    <LotRow
      lot={lot}
      itemName={lot.itemName}
      measure={lot}
      withDValue
      onPress={() => router.push({ pathname: '/ship', params: { itemId: lot.itemId, firstLotId: lot.id } })}
      aside={<IconButton icon="delete-outline" label={`Write off ${lotName(lot)} of ${lot.itemName}`} onPress={writeOff} />}
    />
  );
}

export function ExpiringScreen() {
  const params = useParams<'group'>();
  const group = GROUPS.find(({ value }) => value === params.group)?.value ?? 'all';
  const today = useToday();
  const { warnDays } = useSettings();
  const query = { group, today, warnDays };
  const lots = usePages<NamedLot>(['expiring', query], (sql, after) => readExpiringPage(sql, query, after));
  const statusOf = (lot: NamedLot) => expiryStatus(lot.expiry, today, warnDays);
  const titles = { expired: 'Expired', due: `Due within ${warnDays} days`, later: 'Later' };

  return (
    <Screen
      tab
      list
      hue="violet"
      icon="clock-alert-outline"
      title="Expiring"
      subtitle="What to sell first"
      toolbar={<ChipChoice label="Show" options={GROUPS} value={group} onChange={(next) => router.setParams({ group: next })} />}>
      <PagedList
        {...lots}
        startOver={group}
        keyOf={(lot) => lot.id}
        groupOf={statusOf}
        renderGroupTitle={(lot) => (
          <Cluster spread>
            <SectionTitle>{titles[statusOf(lot)]}</SectionTitle>
            {statusOf(lot) === 'expired' && (
              <Button compact variant="danger" label="Write off all" onPress={() => router.push('/write-off-expired')} />
            )}
          </Cluster>
        )}
        renderRow={(lot) => <ExpiringRow lot={lot} />}
        empty={<Blank icon="check" {...BLANKS[group]} />}
      />
    </Screen>
  );
}
