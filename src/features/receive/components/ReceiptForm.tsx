import { useRef } from 'react';
import type { TextInput } from 'react-native';

import { LotIdentityFields } from '@/features/lots/components/LotIdentityFields';
import { LotRow } from '@/features/lots/components/LotRow';
import { QuantityField } from '@/features/lots/components/QuantityField';
import { draftOfExpiry } from '@/features/lots/expiryDraft';
import { ScanFillButton } from '@/features/scan/components/ScanFillButton';
import { Button } from '@/shared/components/Button';
import { Field } from '@/shared/components/Field';
import { Card, Cluster } from '@/shared/components/layout';
import { Notice } from '@/shared/components/Notice';
import { Screen } from '@/shared/components/Screen';
import { Txt } from '@/shared/components/Txt';
import { formatNumber } from '@/shared/utils/numbers';
import { lotCaption, lotName } from '@/stock/rules/lotIdentity';
import type { Item, Lot } from '@/stock/types';

import { useReceipt, type ReceiptOptions } from '../hooks/useReceipt';

export const RECEIVE_LOOK = { hue: 'emerald', icon: 'tray-arrow-down', title: 'Receive' } as const;

function outcomeOf(item: Item, exact: Lot | null, qty: number | null): string {
  if (!exact && item.lotTracking) return qty === null ? 'New lot' : `New lot: ${formatNumber(qty)} ${item.unit}`;
  const before = exact?.qty ?? 0;
  return `Adds to ${exact && item.lotTracking ? lotName(exact) : 'stock'}: ${formatNumber(before)} → ${qty === null ? '…' : formatNumber(before + qty)}`;
}

export function ReceiptForm(options: ReceiptOptions) {
  const { item, lockedLot, initial } = options;
  const { draft, change, reading, matches, save, fromScan, fill } = useReceipt(options);
  const quantity = useRef<TextInput>(null);
  const asksForLot = item.lotTracking && !lockedLot;
  const startsAtLot = asksForLot && initial.lotNo === '' && initial.expiry.digits === '' && !initial.expiry.none;
  const ready = reading.expiry !== undefined;

  function adopt(lot: Lot) {
    change({ lotNo: lot.lotNo, expiry: draftOfExpiry(lot.expiry) });
    quantity.current?.focus();
  }

  const footer = (
    <>
      <Txt variant={ready ? 'strong' : 'meta'} centered aria-live="polite">
        {ready ? (matches ? outcomeOf(item, matches.exact, reading.qty) : ' ') : 'Give the expiry, or choose No expiry.'}
      </Txt>
      <Cluster>
        {item.lotTracking && (
          <Button
            compact
            grow
            variant="secondary"
            label="Save and add another lot"
            disabled={!ready}
            onPress={() => save.run('anotherLot')}
          />
        )}
        <Button
          compact
          grow
          variant="secondary"
          label="Save and next item"
          disabled={!ready}
          onPress={() => save.run('nextItem')}
        />
      </Cluster>
      <Button label="Save" disabled={!ready} busy={save.busy} onPress={() => save.run('finish')} />
    </>
  );

  return (
    <Screen {...RECEIVE_LOOK} subtitle={item.name} error={save.error} footer={footer}>
      {lockedLot && item.lotTracking && (
        <Card flush>
          <LotRow lot={lockedLot} unit={item.unit} note="Locked to this lot" />
        </Card>
      )}
      {asksForLot && fromScan && (
        <Notice icon="barcode-scan" message="Check the scanned lot number and expiry against the pack." />
      )}
      <Card>
        {asksForLot && (
          <LotIdentityFields
            itemId={item.id}
            value={draft}
            onChange={change}
            autoFocus={startsAtLot}
            accessory={<ScanFillButton itemId={item.id} onFill={fill} />}
            onDone={() => quantity.current?.focus()}
          />
        )}
        {matches?.near.map((lot) => (
          <Notice key={lot.id} tone="warning" message={`A similar lot is in stock: ${lotCaption(lot)}.`}>
            <Button
              compact
              variant="secondary"
              label="Use that lot"
              spoken={`Use that lot: ${lotCaption(lot)}`}
              onPress={() => adopt(lot)}
            />
          </Notice>
        ))}
        <QuantityField
          ref={quantity}
          item={item}
          value={draft}
          onChange={change}
          total={reading.qty}
          error={reading.qtyError}
          autoFocus={!startsAtLot}
        />
      </Card>
      <Card>
        <Field
          label="Unit cost"
          placeholder="Optional"
          inputMode="decimal"
          value={draft.unitCost}
          error={reading.unitCostError}
          onChangeText={(unitCost) => change({ unitCost })}
        />
        <Field
          label="Memo"
          placeholder="Supplier or delivery note"
          value={draft.memo}
          onChangeText={(memo) => change({ memo })}
        />
      </Card>
    </Screen>
  );
}
