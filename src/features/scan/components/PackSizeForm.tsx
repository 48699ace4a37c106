import { useState } from 'react';

import { keypadFor } from '@/features/lots/components/BoxFields';
import { Button } from '@/shared/components/Button';
import { Field } from '@/shared/components/Field';
import { Txt } from '@/shared/components/Txt';
import { valueOrFault } from '@/stock/refusal';
import { isRetail, printedBarcode } from '@/stock/rules/gtin';
import { onePiece } from '@/stock/rules/packs';
import { quantityText, readQuantity } from '@/stock/rules/quantity';
import type { Item } from '@/stock/types';

import type { PackSize } from '../hooks/useLinking';

interface Props {
  item: Item;
  gtin: string;
  busy: boolean;
  onLink(pack: PackSize): void;
}

/** A first product barcode is on one unit, and a first case barcode on the item's box. Any other size must be typed. */
function likelySize(item: Item, gtin: string): string {
  if (isRetail(gtin)) return onePiece(item) === null || item.ean13 !== null ? '' : '1';
  return item.gtin14 === null && item.unitsPerBox !== null ? quantityText(item.unitsPerBox, item) : '';
}

/** Asks how much the pack under a new barcode holds, which each later scan of it fills in. */
export function PackSizeForm({ item, gtin, busy, onLink }: Props) {
  const [typed, setTyped] = useState(() => likelySize(item, gtin));
  const [name, setName] = useState('');
  const [size, fault] = valueOrFault(readQuantity(typed, item));
  const mayVary = onePiece(item) === null;
  const ready = fault === null && (size !== null || mayVary);
  const isSingle = size === onePiece(item) && isRetail(gtin);
  const link = () => ready && onLink(isSingle ? { name: '', size: null } : { name: name.trim(), size });
  return (
    <>
      <Txt>{`How much does one pack with the barcode ${printedBarcode(gtin)} hold?`}</Txt>
      <Field
        large
        autoFocus={typed === ''}
        selectTextOnFocus
        label="It holds"
        inputMode={keypadFor(item)}
        enterKeyHint="done"
        suffix={item.unit}
        hint={mayVary ? 'Leave this empty where each pack is different.' : undefined}
        value={typed}
        error={fault}
        onChangeText={setTyped}
        onSubmitEditing={link}
      />
      {size !== null && !isSingle && (
        <Field label="Pack name" placeholder="Optional: case, tray" autoCapitalize="none" value={name} onChangeText={setName} />
      )}
      <Button label="Link barcode" disabled={!ready} busy={busy} onPress={link} />
    </>
  );
}
