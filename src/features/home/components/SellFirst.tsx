import { router } from 'expo-router';

import { readExpiringPage } from '@/features/expiring/data/expiring.repository';
import { LotRow } from '@/features/lots/components/LotRow';
import { useSettings, useToday } from '@/providers/CalendarProvider';
import { useRead } from '@/providers/reads';
import { Card, SectionTitle } from '@/shared/components/layout';

const SHOWN = 3;

/** The lots that are still good and expire soonest. */
export function SellFirst() {
  const query = { group: 'due' as const, today: useToday(), warnDays: useSettings().warnDays };
  const lots = useRead(['sellFirst', query], (sql) => readExpiringPage(sql, query, null))?.slice(0, SHOWN);
  if (!lots?.length) return null;
  return (
    <>
      <SectionTitle>Sell first</SectionTitle>
      <Card flush>
        {lots.map((lot) => (
          <LotRow
            key={lot.id}
            lot={lot}
            itemName={lot.itemName}
            measure={lot}
            note={lot.reduced ? 'Reduced' : undefined}
            onPress={() => router.push({ pathname: '/ship', params: { itemId: lot.itemId, firstLotId: lot.id } })}
          />
        ))}
      </Card>
    </>
  );
}
