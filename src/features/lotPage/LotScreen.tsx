import { router } from 'expo-router';

import { CountButton } from '@/features/count/components/CountButton';
import { LastCountedRow } from '@/features/count/components/LastCountedRow';
import { HistoryList } from '@/features/history/components/HistoryList';
import { MoveButtons } from '@/features/items/components/MoveButtons';
import { Pending } from '@/shared/components/Pending';
import { useRead } from '@/providers/reads';
import { Button } from '@/shared/components/Button';
import { Card, Cluster } from '@/shared/components/layout';
import { Callout } from '@/shared/components/Callout';
import { Row } from '@/shared/components/Row';
import { Screen } from '@/shared/components/Screen';
import { formatDay, localDay } from '@/shared/utils/day';
import { isBlankLot, lotCaption, lotName } from '@/stock/rules/lotIdentity';
import type { Item, Lot } from '@/stock/types';

import { LotRow } from '@/features/lots/components/LotRow';
import { readPredecessors, readSuccessor } from '@/features/lots/data/lots.repository';
import { useLotParam } from '@/features/lots/hooks/useLotParam';

const LOOK = { hue: 'sky', icon: 'tag-outline', title: 'Lot' } as const;

export function LotScreen() {
  const record = useLotParam();
  return record ? <LotPage {...record} /> : <Pending record={record} what="lot" look={LOOK} />;
}

function LotPage({ lot, item }: { lot: Lot; item: Item }) {
  const related = useRead(['relatedLots', lot.id, lot.mergedInto], async (sql) => ({
    successor: await readSuccessor(sql, lot),
    predecessors: await readPredecessors(sql, lot),
  }));
  const inUse = lot.mergedInto === null && !item.archived;
  const takesStock = inUse && (item.lotTracking || isBlankLot(lot));
  const params = { id: lot.id };
  return (
    <Screen
      list
      {...LOOK}
      subtitle={item.name}
      footer={takesStock && <MoveButtons itemId={item.id} lotId={lot.id} canShip={lot.qty > 0} />}>
      <HistoryList scope={{ of: 'lot', id: lot.id }} title="Trace">
        <Card flush>
          <LotRow lot={lot} measure={item} note={`Received ${formatDay(localDay(lot.receivedAt))}`} />
          <LastCountedRow lotId={lot.id} />
          <Row
            icon="package-variant-closed"
            title={item.name}
            meta="All lots of this item"
            onPress={() => router.dismissTo(`/item/${item.id}`)}
          />
        </Card>
        {related && lot.mergedInto !== null && (
          <Callout icon="call-merge" message={`Merged into ${lotCaption(related.successor)}.`}>
            <Button
              compact
              variant="secondary"
              label={`Open ${lotName(related.successor)}`}
              onPress={() => router.push(`/lot/${related.successor.id}`)}
            />
          </Callout>
        )}
        {related?.predecessors.map((earlier) => (
          <Callout
            key={earlier.id}
            icon="call-merge"
            message={`Took over ${lotCaption(earlier)}.`}
            detail="What went out before the merge is in that lot's trace.">
            <Button
              compact
              variant="secondary"
              label={`Trace ${lotName(earlier)}`}
              onPress={() => router.push(`/lot/${earlier.id}`)}
            />
          </Callout>
        ))}
        {inUse && (
          <Cluster>
            <CountButton itemId={item.id} lotId={lot.id} />
            {item.lotTracking && (
              <Button
                compact
                grow
                variant="secondary"
                icon="pencil-outline"
                label="Correct"
                onPress={() => router.push({ pathname: '/lot/correct', params })}
              />
            )}
            {lot.qty > 0 && (
              <Button
                compact
                grow
                variant="danger"
                icon="delete-outline"
                label="Write off"
                onPress={() => router.push({ pathname: '/lot/write-off', params })}
              />
            )}
          </Cluster>
        )}
      </HistoryList>
    </Screen>
  );
}
