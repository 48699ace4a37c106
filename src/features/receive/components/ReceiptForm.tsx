import { useEffect, useRef } from 'react';
import type { TextInput } from 'react-native';

import { ChangeItemButton } from '@/features/items/components/ChangeItemButton';
import { LotIdentityFields, type IdentityDraft } from '@/features/lots/components/LotIdentityFields';
import { LotRow } from '@/features/lots/components/LotRow';
import { QuantityField } from '@/features/lots/components/QuantityField';
import { SimilarLots } from '@/features/lots/components/SimilarLots';
import { ScanFillButton } from '@/features/scan/components/ScanFillButton';
import { Field } from '@/shared/components/Field';
import { Card } from '@/shared/components/layout';
import { Callout } from '@/shared/components/Callout';
import { Screen } from '@/shared/components/Screen';

import { useReceipt, type ReceiptOptions } from '../hooks/useReceipt';
import { ReceiptFooter } from './ReceiptFooter';

export const RECEIVE_LOOK = { hue: 'orange', icon: 'tray-arrow-down', title: 'Receive' } as const;

export function ReceiptForm(options: ReceiptOptions) {
  const { item, lockedLot, initial } = options;
  const receipt = useReceipt(options);
  const { draft, change, reading, matches, save, fromScan, scans, fill } = receipt;
  const quantity = useRef<TextInput>(null);
  const asksForLot = item.lotTracking && !lockedLot;
  const startsAtLot = asksForLot && initial.lotNo === '' && initial.expiry.digits === '' && !initial.expiry.none;

  // In an effect, so that it comes after the closing scanner has handed the focus back.
  useEffect(() => void (scans > 0 && quantity.current?.focus()), [scans]);

  function adopt(identity: IdentityDraft) {
    change(identity);
    quantity.current?.focus();
  }

  return (
    <Screen
      {...RECEIVE_LOOK}
      subtitle={item.name}
      error={save.error}
      footer={<ReceiptFooter item={item} receipt={receipt} />}
      action={<ChangeItemButton form="/receive" memo={draft.memo} />}>
      {lockedLot && item.lotTracking && (
        <Card flush>
          <LotRow lot={lockedLot} measure={item} note="Locked to this lot" />
        </Card>
      )}
      {asksForLot && fromScan && (
        <Callout icon="barcode-scan" message="Check the scanned lot number and expiry against the pack." />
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
        <QuantityField
          ref={quantity}
          item={item}
          value={draft}
          onChange={change}
          error={reading.qtyError}
          autoFocus={!startsAtLot}
        />
        <SimilarLots lots={matches?.near} onUse={adopt} />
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
