import { Screen } from '@/shared/components/Screen';
import { Busy } from '@/shared/components/states';
import { SummaryStrip } from '@/shared/components/SummaryStrip';
import { formatNumber } from '@/shared/utils/numbers';

import { useHomeCounts } from './hooks/useHomeCounts';

export function HomeScreen() {
  const counts = useHomeCounts();
  return (
    <Screen tab hue="indigo" icon="storefront-outline" title="Lot Tracker" subtitle="Your stock today">
      {counts ? (
        <SummaryStrip
          figures={[
            { label: 'Expired', value: formatNumber(counts.expiredLots) },
            { label: 'Due', value: formatNumber(counts.dueLots) },
            { label: 'Low', value: formatNumber(counts.lowItems) },
          ]}
        />
      ) : (
        <Busy />
      )}
    </Screen>
  );
}
