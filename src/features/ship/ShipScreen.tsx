import { router } from 'expo-router';

import type { BookedLine } from '@/features/history/data/history.repository';
import { ChooseItemScreen } from '@/features/items/ChooseItemScreen';
import { ScanButton } from '@/features/scan/components/ScanButton';
import { shipmentFrom } from '@/features/scan/inForms';
import { Pending } from '@/shared/components/Pending';
import { useToday } from '@/providers/CalendarProvider';
import { useRead } from '@/providers/reads';
import { useParams } from '@/shared/hooks/useParams';
import type { Day } from '@/shared/utils/day';
import { idParam } from '@/shared/utils/navigation';
import { sumOf } from '@/shared/utils/numbers';
import { isExpired } from '@/stock/rules/expiry';
import type { SplitDraft } from '@/store/shipSplit';

import { SHIP_LOOK, ShipForm } from './components/ShipForm';
import { readShipStart } from './data/ship.repository';

type Params = Partial<Record<'itemId' | 'firstLotId' | 'lockedLotId' | 'memo' | 'source' | 'redo', string>>;

function firstDraft(params: Params, redone: readonly BookedLine[], today: Day): SplitDraft {
  // Of an undone shipment, only the rows that FEFO would not propose again are set, so that a new quantity is one edit.
  const chosen = redone.filter((line) => line.proposedLotId !== null || isExpired(line.lot.expiry, today));
  return {
    qty: String(-sumOf(redone, (line) => line.qty) || ''),
    includeExpired: false,
    setRows: redone.length > 1 ? Object.fromEntries(chosen.map((line) => [line.lotId, String(-line.qty)])) : {},
    firstLotId: idParam(params.lockedLotId ?? params.firstLotId) ?? (redone.length === 1 ? chosen[0]?.lotId : undefined),
    locked: params.lockedLotId !== undefined,
    memo: redone[0]?.memo ?? params.memo ?? '',
    scanned: params.source === 'SCAN',
  };
}

export function ShipScreen() {
  const params: Params = useParams();
  const itemId = idParam(params.itemId);
  if (itemId !== undefined) return <Shipment key={itemId} itemId={itemId} params={params} />;
  return (
    <ChooseItemScreen
      look={SHIP_LOOK}
      onChoose={(item) => router.setParams({ itemId: item.id })}
      accessory={
        <ScanButton
          label="Scan a code"
          resolve={shipmentFrom}
          onResult={(scanned) => router.setParams({ ...scanned, source: 'SCAN' })}
        />
      }
    />
  );
}

function Shipment({ itemId, params }: { itemId: number; params: Params }) {
  const today = useToday();
  const redoId = idParam(params.redo);
  const start = useRead(['shipStart', itemId, redoId], (sql) => readShipStart(sql, itemId, redoId));
  if (!start) return <Pending record={start} what="item" look={SHIP_LOOK} />;
  return <ShipForm item={start.item} lots={start.lots} initial={firstDraft(params, start.redone, today)} />;
}
