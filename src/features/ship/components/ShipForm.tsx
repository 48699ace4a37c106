import { useState } from 'react';

import { ChangeItemButton } from '@/features/items/components/ChangeItemButton';
import { ScanButton } from '@/features/scan/components/ScanButton';
import { lotFrom } from '@/features/scan/inForms';
import { useToday } from '@/providers/CalendarProvider';
import { Chip } from '@/shared/components/Chip';
import { Field } from '@/shared/components/Field';
import { Card, Cluster } from '@/shared/components/layout';
import { PagedList } from '@/shared/components/PagedList';
import { Screen } from '@/shared/components/Screen';
import { formatNumber } from '@/shared/utils/numbers';
import { isExpired } from '@/stock/rules/expiry';
import type { Lot } from '@/stock/types';

import { useShipment, type ShipmentOptions } from '../hooks/useShipment';
import type { SplitRow } from '../splitView';
import { ExpiredChoice } from './ExpiredChoice';
import { LockNotice } from './LockNotice';
import { LotChooser } from './LotChooser';
import { NothingToShip } from './NothingToShip';
import { ShipFooter } from './ShipFooter';
import { SplitRowPanel } from './SplitRowPanel';

export const SHIP_LOOK = { hue: 'emerald', icon: 'tray-arrow-up', title: 'Ship' } as const;

export function ShipForm(options: ShipmentOptions) {
  const { item, lots } = options;
  const today = useToday();
  const shipment = useShipment(options);
  const { draft, view, confirm } = shipment;
  const [choosing, setChoosing] = useState<SplitRow | 'extra' | null>(null);
  const [addedLotId, setAddedLotId] = useState<number>();
  const qtyFrom = (lot: Lot) => view.rows.find((row) => row.lot.id === lot.id)?.qty ?? 0;
  const steerable = !draft.locked && lots.length > 1;

  const expiredChoice = view.expiredQty > 0 && <ExpiredChoice shipment={shipment} item={item} lots={lots} />;
  // Opened on an expired lot, the first thing to decide is whether to ship it at all.
  const startsExpired = lots.some((lot) => lot.id === options.initial.firstLotId && isExpired(lot.expiry, today));

  function openChooser(purpose: SplitRow | 'extra') {
    setAddedLotId(undefined);
    setChoosing(purpose);
  }

  function choose(lot: Lot) {
    if (choosing === 'extra') {
      draft.setRow(lot.id, String(qtyFrom(lot) || ''));
      setAddedLotId(lot.id);
    } else if (view.qty === null) {
      draft.change({ firstLotId: lot.id });
    } else if (choosing) {
      draft.swap(choosing.lot, choosing.qty, lot, qtyFrom(lot));
    }
    setChoosing(null);
  }

  function pickScanned(lot: Lot) {
    draft.putFirst(
      lot,
      view.rows.find((row) => row.lot.id === draft.firstLotId),
    );
  }

  const quantity = (
    <Field
      large
      autoFocus
      selectTextOnFocus
      label="Quantity"
      inputMode="numeric"
      enterKeyHint="done"
      suffix={`of ${formatNumber(view.available)} ${item.unit}`}
      value={draft.qty}
      error={view.qtyError}
      onChangeText={(qty) => draft.change({ qty })}
      accessory={
        !draft.locked && (
          <ScanButton label="Scan a lot" resolve={(sql, match) => lotFrom(sql, match, item.id)} onResult={pickScanned} />
        )
      }
    />
  );

  return (
    <Screen
      list
      {...SHIP_LOOK}
      subtitle={item.name}
      action={<ChangeItemButton form="/ship" memo={draft.memo} />}
      toolbar={quantity}
      footer={<ShipFooter shipment={shipment} />}
      error={view.refusal ? null : confirm.error}>
      <PagedList
        rows={view.rows}
        header={
          (draft.locked || startsExpired) && (
            <>
              {draft.locked && <LockNotice shipment={shipment} lots={lots} />}
              {startsExpired && expiredChoice}
            </>
          )
        }
        keyOf={(row) => row.lot.id}
        renderRow={(row) => (
          <SplitRowPanel
            row={row}
            unit={item.unit}
            added={row.lot.id === addedLotId}
            onType={(text) => draft.setRow(row.lot.id, text)}
            onTakeAll={() => draft.takeAllFrom(row.lot, view.qty)}
            onSwap={steerable ? () => openChooser(row) : undefined}
          />
        )}
        empty={draft.locked ? undefined : <NothingToShip itemId={item.id} hasStock={lots.length > 0} />}
        footer={
          <>
            <Cluster>
              {steerable && <Chip icon="plus" label="Add a lot" onPress={() => openChooser('extra')} />}
              {view.rows.some((row) => row.setByUser) && (
                <Chip icon="restore" label="Back to the proposal" onPress={() => draft.change({ setRows: {} })} />
              )}
            </Cluster>
            {!startsExpired && expiredChoice}
            <Card>
              <Field
                label="Memo"
                placeholder="Who got the goods"
                value={draft.memo}
                onChangeText={(memo) => draft.change({ memo })}
              />
            </Card>
          </>
        }
      />
      {choosing && (
        <LotChooser
          title={choosing === 'extra' ? 'Add a lot' : 'Take it from'}
          lots={lots.filter((lot) => choosing === 'extra' || lot.id !== choosing.lot.id)}
          unit={item.unit}
          onChoose={choose}
          onClose={() => setChoosing(null)}
        />
      )}
    </Screen>
  );
}
