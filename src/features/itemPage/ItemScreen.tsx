import { router } from 'expo-router';
import { useState } from 'react';

import { CountButton } from '@/features/count/components/CountButton';
import { HistoryList } from '@/features/history/components/HistoryList';
import { MoveButtons } from '@/features/items/components/MoveButtons';
import { LotRow } from '@/features/lots/components/LotRow';
import { receivedWords } from '@/features/lots/receivedWords';
import { useToday } from '@/providers/CalendarProvider';
import { useLedger } from '@/providers/LedgerProvider';
import { useRead } from '@/providers/reads';
import { Button, IconButton } from '@/shared/components/Button';
import { Card, Cluster, SectionTitle } from '@/shared/components/layout';
import { Pending, type ScreenLook } from '@/shared/components/Pending';
import { Screen } from '@/shared/components/Screen';
import { Txt } from '@/shared/components/Txt';
import { useAction } from '@/shared/hooks/useAction';
import { useParams } from '@/shared/hooks/useParams';
import { idParam } from '@/shared/utils/navigation';
import { bringBackItem } from '@/stock/commands/items';

import { ItemSummary } from './components/ItemSummary';
import { readItemOverview } from './data/itemPage.repository';

const LOOK: ScreenLook = { hue: 'sky', icon: 'package-variant-closed', title: 'Item' };
const LOTS_AT_FIRST = 6;
const LOTS_PER_TAP = 30;

export function ItemScreen() {
  const itemId = idParam(useParams<'id'>().id) ?? 0;
  return <ItemPage key={itemId} itemId={itemId} />;
}

function ItemPage({ itemId }: { itemId: number }) {
  const ledger = useLedger();
  const today = useToday();
  const [lotLimit, setLotLimit] = useState(LOTS_AT_FIRST);
  const stock = useRead(['itemOverview', itemId, today, lotLimit], (sql) => readItemOverview(sql, itemId, today, lotLimit), {
    keepPrevious: true,
  });
  const bringBack = useAction(() => bringBackItem(ledger, itemId));
  if (!stock) return <Pending record={stock} what="item" look={LOOK} />;
  const { item, lots, hasMoreLots, heldQty } = stock;

  return (
    <Screen
      list
      {...LOOK}
      title={item.name}
      subtitle={item.archived ? 'Archived item' : LOOK.title}
      action={
        <IconButton
          onHeader
          icon="pencil-outline"
          label="Edit item"
          onPress={() => router.push({ pathname: '/item/edit', params: { id: itemId } })}
        />
      }
      error={bringBack.error}
      footer={
        item.archived ? (
          <Button label="Bring back" icon="restore" onPress={bringBack.run} busy={bringBack.busy} />
        ) : (
          <MoveButtons itemId={itemId} canShip={item.onHand > 0} />
        )
      }>
      <HistoryList scope={{ of: 'item', id: itemId }} scale={item}>
        <ItemSummary item={item} heldQty={heldQty} />
        <SectionTitle>Lots</SectionTitle>
        {lots.length === 0 ? (
          <Txt variant="meta">{item.archived ? 'No stock.' : 'No stock. Tap Receive to book a delivery.'}</Txt>
        ) : (
          <Card flush testID="lots">
            {lots.map((lot) => (
              <LotRow
                key={lot.id}
                lot={lot}
                measure={item}
                note={receivedWords(lot)}
                onPress={() => router.push(`/lot/${lot.id}`)}
              />
            ))}
          </Card>
        )}
        {hasMoreLots && (
          <Button compact variant="quiet" label="Show more lots" onPress={() => setLotLimit(lotLimit + LOTS_PER_TAP)} />
        )}
        <Cluster>
          {!item.archived && <CountButton itemId={itemId} />}
          {!item.archived && (
            <Button
              compact
              grow
              variant="secondary"
              icon="qrcode"
              label="Print labels"
              disabled={lots.length === 0}
              onPress={() => router.push({ pathname: '/labels', params: { itemId } })}
            />
          )}
          <Button
            compact
            grow
            variant="quiet"
            icon="chart-bar"
            label="Report for this item"
            onPress={() => router.push({ pathname: '/reports', params: { itemId } })}
          />
        </Cluster>
      </HistoryList>
    </Screen>
  );
}
