import { useState } from 'react';

import { LotIdentityFields, type IdentityDraft } from '@/features/lots/components/LotIdentityFields';
import { QuantityField } from '@/features/lots/components/QuantityField';
import { SimilarLots } from '@/features/lots/components/SimilarLots';
import { draftOfExpiry, expiryOfDraft, UNSET_EXPIRY } from '@/features/lots/expiryDraft';
import { useLotMatches } from '@/features/lots/hooks/useLotMatches';
import { readQuantityDraft, type QuantityDraft } from '@/features/lots/quantityDraft';
import { typedQuantity } from '@/features/recordForm/lines';
import { Button } from '@/shared/components/Button';
import { FieldError } from '@/shared/components/Field';
import { Sheet } from '@/shared/components/Sheet';
import { Txt } from '@/shared/components/Txt';
import { useSheetGuard } from '@/shared/hooks/useLeaveGuard';
import { valueOrFault } from '@/stock/refusal';
import { BLANK_LOT, checkIdentity } from '@/stock/rules/lotIdentity';
import type { Item } from '@/stock/types';

import { useIsHeld } from '../hooks/useIsHeld';
import type { Found } from '../shipLine';
import type { shortLot } from '../splitView';

const BLANK: IdentityDraft & QuantityDraft = { lotNo: '', expiry: UNSET_EXPIRY, qty: '', boxes: null };

type Short = ReturnType<typeof shortLot>;

function firstDraft({ lotNo, expiry, qty }: Short, item: Item): IdentityDraft & QuantityDraft {
  return {
    ...BLANK,
    lotNo,
    ...(expiry !== undefined && { expiry: draftOfExpiry(expiry) }),
    ...(qty > 0 && typedQuantity(qty, item)),
  };
}

interface Props {
  item: Item;
  /** The lot that is short, and by how much. Without it, the sheet starts blank. */
  short: Short | null;
  onFound(found: Found): void;
  onClose(): void;
}

/** Takes stock that is on the shelf and not in the book, so that the order can go on. */
export function FoundSheet({ item, short, onFound, onClose }: Props) {
  const [initial] = useState(() => (short ? firstDraft(short, item) : BLANK));
  const [draft, setDraft] = useState(initial);
  const change = (changes: Partial<typeof draft>) => setDraft((current) => ({ ...current, ...changes }));
  const close = useSheetGuard(draft !== initial, onClose);
  const [qty, qtyError] = valueOrFault(readQuantityDraft(draft, item));
  const { lotNo, expiry } = item.lotTracking ? { lotNo: draft.lotNo, expiry: expiryOfDraft(draft.expiry) } : BLANK_LOT;
  const [identity, lotError] = valueOrFault(expiry === undefined ? null : checkIdentity({ lotNo, expiry }));
  const matches = useLotMatches(item.id, lotNo, expiry);
  const held = useIsHeld(item.id, identity);
  const found = identity && qty !== null && !held ? { ...identity, qty } : null;
  return (
    <Sheet
      title="Found on the shelf"
      onClose={close}
      footer={
        <>
          {lotError && <FieldError>{lotError}</FieldError>}
          {held && <FieldError>This lot is on hold, and cannot be shipped. Enter what you found in a count.</FieldError>}
          <Button label="Add it and go on" disabled={!found} onPress={() => found && onFound(found)} />
        </>
      }>
      <Txt variant="meta">It is booked as a count of its lot, together with this order. A delivery belongs in Receive.</Txt>
      {item.lotTracking && <LotIdentityFields itemId={item.id} value={draft} onChange={change} />}
      <SimilarLots lots={matches?.near} onUse={change} />
      <QuantityField label="More than the book has" item={item} value={draft} error={qtyError} onChange={change} />
    </Sheet>
  );
}
