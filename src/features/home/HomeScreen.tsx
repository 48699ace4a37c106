import { router } from 'expo-router';

import { BackupReminder } from '@/features/backup/components/BackupReminder';
import { OpenCountCard } from '@/features/count/components/OpenCountCard';
import { openExpiring } from '@/features/expiring/openExpiring';
import { MoveButtons } from '@/features/items/components/MoveButtons';
import { UnfinishedRecords } from '@/features/recordForm/components/UnfinishedRecords';
import { SampleBanner } from '@/features/sample/SampleBanner';
import { StockValueRow } from '@/features/value/components/StockValueRow';
import { useSettings, useToday } from '@/providers/CalendarProvider';
import { Button } from '@/shared/components/Button';
import { Card, Cluster } from '@/shared/components/layout';
import { Screen } from '@/shared/components/Screen';
import { Busy } from '@/shared/components/states';
import { formatDay } from '@/shared/utils/day';

import { BookedToday } from './components/BookedToday';
import { CountTile } from './components/CountTile';
import { LookingAhead } from './components/LookingAhead';
import { SellFirst } from './components/SellFirst';
import { Shortcuts } from './components/Shortcuts';
import { Welcome } from './components/Welcome';
import type { HomeCounts } from './data/home.repository';
import { useHomeCounts } from './hooks/useHomeCounts';

function Overview({ counts }: { counts: HomeCounts }) {
  const { warnDays } = useSettings();
  return (
    <>
      <Cluster>
        <CountTile
          label="Expired lots"
          count={counts.expiredLots}
          icon="alert-octagon-outline"
          alarm="danger"
          onPress={() => openExpiring('expired')}
        />
        <CountTile
          label={`Due in ${warnDays} days`}
          count={counts.dueLots}
          icon="clock-alert-outline"
          alarm="warning"
          onPress={() => openExpiring('due')}
        />
        <CountTile
          label="Low stock"
          count={counts.lowItems}
          icon="trending-down"
          alarm="warning"
          onPress={() => router.navigate('/items?filter=low')}
        />
      </Cluster>
      {counts.hasSamples === 1 && <SampleBanner />}
      <BackupReminder />
      <UnfinishedRecords />
      <OpenCountCard />
      <Shortcuts />
      <Card flush>
        <BookedToday />
        <StockValueRow />
      </Card>
      <SellFirst />
      <LookingAhead />
      <Button
        compact
        variant="quiet"
        icon="clipboard-text-clock-outline"
        label="Past counts"
        onPress={() => router.push('/count/past')}
      />
    </>
  );
}

export function HomeScreen() {
  const today = useToday();
  const counts = useHomeCounts();
  return (
    <Screen
      tab
      hue="indigo"
      icon="storefront-outline"
      title="Lot Tracker"
      subtitle={formatDay(today, 'dddd D MMMM YYYY')}
      footer={counts?.hasItems === 1 && <MoveButtons />}>
      {!counts ? <Busy /> : counts.hasItems ? <Overview counts={counts} /> : <Welcome counts={counts} />}
    </Screen>
  );
}
