import { router, type Href } from 'expo-router';

import { CountButton } from '@/features/count/components/CountButton';
import { LastCountedRow } from '@/features/count/components/LastCountedRow';
import { HistoryList } from '@/features/history/components/HistoryList';
import { MoveButtons } from '@/features/items/components/MoveButtons';
import { LotRow } from '@/features/lots/components/LotRow';
import { receivedWords } from '@/features/lots/receivedWords';
import { HoldCallout } from '@/features/trace/components/HoldCallout';
import { useRead } from '@/providers/reads';
import { Button } from '@/shared/components/Button';
import { Callout } from '@/shared/components/Callout';
import type { IconName } from '@/shared/components/Icon';
import { Card, Cluster } from '@/shared/components/layout';
import { Pending } from '@/shared/components/Pending';
import { Row } from '@/shared/components/Row';
import { Screen } from '@/shared/components/Screen';
import { useParams } from '@/shared/hooks/useParams';
import { idParam } from '@/shared/utils/navigation';
import { isBlankLot, lotCaption, lotName } from '@/stock/rules/lotIdentity';
import type { Lot } from '@/stock/types';

import { readLotOverview, type LotOverview } from './data/lotPage.repository';

const LOOK = { hue: 'sky', icon: 'tag-outline', title: 'Lot' } as const;

export function LotScreen() {
  const lotId = idParam(useParams<'id'>().id) ?? 0;
  const overview = useRead(['lotOverview', lotId], (sql) => readLotOverview(sql, lotId));
  return overview ? <LotPage {...overview} /> : <Pending record={overview} what="lot" look={LOOK} />;
}

function MergeCallout({ words, other }: { words: string; other: Lot }) {
  return (
    <Callout icon="call-merge" message={`${words} ${lotCaption(other)}.`}>
      <Button compact variant="secondary" label={`Open ${lotName(other)}`} onPress={() => router.push(`/lot/${other.id}`)} />
    </Callout>
  );
}

function Action({ href, ...look }: { icon: IconName; label: string; href: Href }) {
  return <Button compact grow variant="secondary" {...look} onPress={() => router.push(href)} />;
}

function LotPage({ lot, item, successor, predecessors }: LotOverview) {
  const inUse = lot.mergedInto === null && !item.archived;
  const takesStock = inUse && (item.lotTracking || isBlankLot(lot));
  const params = { id: lot.id };
  return (
    <Screen
      list
      {...LOOK}
      title={item.name}
      subtitle={lotCaption(lot)}
      footer={takesStock && <MoveButtons itemId={item.id} lotId={lot.id} canShip={lot.qty > 0 && !lot.held} />}>
      <HistoryList scope={{ of: 'lot', id: lot.id }} scale={item}>
        <Card flush>
          <LotRow lot={lot} measure={item} note={receivedWords(lot)} />
          <LastCountedRow lotId={lot.id} />
          <Row icon="package-variant-closed" title="All lots of this item" onPress={() => router.dismissTo(`/item/${item.id}`)} />
        </Card>
        <HoldCallout lot={lot} withRelease />
        {lot.mergedInto !== null && <MergeCallout words="Merged into" other={successor} />}
        {predecessors.map((earlier) => (
          <MergeCallout key={earlier.id} words="Merged with" other={earlier} />
        ))}
        <Cluster>
          <Action icon="source-branch" label="Trace or hold" href={{ pathname: '/lot/trace', params }} />
          {inUse && <CountButton itemId={item.id} lotId={lot.id} />}
          {inUse && item.lotTracking && (
            <Action icon="pencil-outline" label="Correct" href={{ pathname: '/lot/correct', params }} />
          )}
          {inUse && lot.qty > 0 && (
            <Action icon="delete-outline" label="Write off" href={{ pathname: '/lot/write-off', params }} />
          )}
        </Cluster>
      </HistoryList>
    </Screen>
  );
}
