import { router } from 'expo-router';
import { useState } from 'react';

import { ChooseItemScreen } from '@/features/items/ChooseItemScreen';
import { draftOfExpiry, UNSET_EXPIRY } from '@/features/lots/expiryDraft';
import { Pending } from '@/shared/components/Pending';
import { useRead } from '@/providers/reads';
import { Button } from '@/shared/components/Button';
import { useParams } from '@/shared/hooks/useParams';
import { idParam } from '@/shared/utils/navigation';
import { BLANK_LOT } from '@/stock/rules/lotIdentity';

import { ReceiptForm, RECEIVE_LOOK } from './components/ReceiptForm';
import { ScanForItem } from './components/ScanForItem';
import { readReceiveStart, type ReceiveStart } from './data/receive.repository';
import type { ReceiptDraft } from './validation';

type Params = Partial<Record<'itemId' | 'lockedLotId' | 'lotNo' | 'expiry' | 'memo' | 'source' | 'redo', string>>;

function firstDraft({ item, lockedLot, redone }: ReceiveStart, params: Params): ReceiptDraft {
  const lot = item.lotTracking ? (lockedLot ?? redone?.lot) : BLANK_LOT;
  return {
    lotNo: lot?.lotNo ?? params.lotNo ?? '',
    expiry: lot ? draftOfExpiry(lot.expiry) : params.expiry ? draftOfExpiry(params.expiry) : UNSET_EXPIRY,
    qty: String(redone?.qty ?? ''),
    boxes: null,
    unitCost: String(redone?.unitCost ?? ''),
    memo: redone?.memo ?? params.memo ?? '',
  };
}

export function ReceiveScreen() {
  const params: Params = useParams();
  const itemId = idParam(params.itemId);
  if (itemId !== undefined) return <Delivery key={itemId} itemId={itemId} params={params} />;
  return (
    <ChooseItemScreen
      look={RECEIVE_LOOK}
      onChoose={(item) => router.setParams({ itemId: item.id })}
      accessory={<ScanForItem memo={params.memo} />}
      header={
        <Button
          compact
          variant="secondary"
          icon="plus"
          label="New item"
          onPress={() => router.replace({ pathname: '/item/edit', params })}
        />
      }
    />
  );
}

/** The receipts of one item, one form after another. */
function Delivery({ itemId, params }: { itemId: number; params: Params }) {
  const lockedLotId = idParam(params.lockedLotId);
  const redoId = idParam(params.redo);
  const start = useRead(['receiveStart', itemId, lockedLotId, redoId], (sql) =>
    readReceiveStart(sql, itemId, lockedLotId, redoId),
  );
  const [later, setLater] = useState<{ round: number; memo: string } | null>(null);
  if (!start) return <Pending record={start} what={lockedLotId === undefined ? 'item' : 'lot'} look={RECEIVE_LOOK} />;

  const fresh = { item: start.item, lockedLot: null, redone: null };
  return (
    <ReceiptForm
      key={later?.round}
      item={start.item}
      lockedLot={later ? null : start.lockedLot}
      initial={later ? firstDraft(fresh, later) : firstDraft(start, params)}
      scanned={!later && params.source === 'SCAN'}
      onAnotherLot={(memo) => setLater({ round: (later?.round ?? 0) + 1, memo })}
    />
  );
}
