import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { ItemChooser } from '@/features/items/components/ItemChooser';
import { readItem } from '@/features/items/data/items.repository';
import { LotIdentityFields, type IdentityDraft } from '@/features/lots/components/LotIdentityFields';
import { QuantityField } from '@/features/lots/components/QuantityField';
import { readQuantityDraft, type QuantityDraft } from '@/features/lots/quantityDraft';
import { SimilarLots } from '@/features/lots/components/SimilarLots';
import { draftOfExpiry, expiryOfDraft, UNSET_EXPIRY } from '@/features/lots/expiryDraft';
import { useLotMatches } from '@/features/lots/hooks/useLotMatches';
import { useRead } from '@/providers/reads';
import { Button } from '@/shared/components/Button';
import { Cluster } from '@/shared/components/layout';
import { Callout } from '@/shared/components/Callout';
import { Sheet } from '@/shared/components/Sheet';
import { Txt } from '@/shared/components/Txt';
import { useSheetGuard } from '@/shared/hooks/useLeaveGuard';
import type { Day } from '@/shared/utils/day';
import { valueOrFault } from '@/stock/refusal';
import { formatExpiry } from '@/stock/rules/expiry';
import { BLANK_LOT, lotCaption } from '@/stock/rules/lotIdentity';
import { formatAmount } from '@/stock/rules/quantity';
import type { Lot } from '@/stock/types';

import type { CountProgress } from '../data/progress.repository';
import type { FigureQueue } from '../figureQueue';
import { useFoundLot } from '../hooks/useFoundLot';

/** What is known of a found lot when its form opens: from the count's scope, or from a scanned code. */
export interface FoundLotStart {
  itemId: number | null;
  lotNo?: string;
  expiry?: Day | null;
  /** As the field holds it. */
  qty?: string;
}

interface Props {
  start: FoundLotStart;
  progress: CountProgress;
  queue: FigureQueue;
  onClose(): void;
}

/** Adds a lot that is on the shelf but not on the list. If the ledger knows the lot, the figure goes on that lot's line. */
export function FoundLot({ start, progress, queue, onClose }: Props) {
  const [itemId, setItemId] = useState(start.itemId);
  const item = useRead(['item', itemId], async (sql) => (itemId === null ? null : readItem(sql, itemId)));
  const [initial] = useState<IdentityDraft & QuantityDraft>({
    lotNo: start.lotNo ?? '',
    expiry: start.expiry ? draftOfExpiry(start.expiry) : UNSET_EXPIRY,
    qty: start.qty ?? '',
    boxes: null,
  });
  const [draft, setDraft] = useState(initial);
  const quantity = useRef<TextInput>(null);
  const change = (changes: Partial<typeof draft>) => setDraft((current) => ({ ...current, ...changes }));
  const [qty, qtyError] = valueOrFault(item ? readQuantityDraft(draft, item, 0) : null);
  const { lotNo, expiry } = item?.lotTracking ? { lotNo: draft.lotNo, expiry: expiryOfDraft(draft.expiry) } : BLANK_LOT;

  const matches = useLotMatches(itemId ?? 0, lotNo, expiry);
  const startsAtLot = item?.lotTracking === true && initial.lotNo === '' && initial.expiry.digits === '';
  const close = useSheetGuard(draft !== initial, onClose);

  const add = useFoundLot(queue, progress.placeId, onClose);
  const save = () => item && qty !== null && expiry !== undefined && add.run({ itemId: item.id, lotNo, expiry }, qty);
  const book = (lot: Lot) => (item && !progress.blind ? `, book ${formatAmount(lot.qty, item)}` : '');

  const footer = item && (
    <>
      {add.error && <Callout tone="danger" message={add.error} />}
      {expiry !== undefined && matches && (
        <Txt variant="label" centered>
          {matches.exact ? `Counts ${lotCaption(matches.exact)}${book(matches.exact)}` : `New lot · ${formatExpiry(expiry)}`}
        </Txt>
      )}
      <Button label="Add to the count" disabled={qty === null || expiry === undefined} busy={add.busy} onPress={save} />
    </>
  );
  return (
    <Sheet title="Found lot" list={itemId === null} onClose={close} footer={footer}>
      {itemId === null && <ItemChooser blind={progress.blind === 1} onChoose={(chosen) => setItemId(chosen.id)} />}
      {item && (
        <>
          <Cluster spread>
            <Txt variant="strong">{item.name}</Txt>
            <Button compact variant="quiet" label="Another item" onPress={() => setItemId(null)} />
          </Cluster>
          {item.lotTracking && (
            <LotIdentityFields
              itemId={item.id}
              value={draft}
              onChange={change}
              autoFocus={startsAtLot}
              onDone={() => quantity.current?.focus()}
            />
          )}
          <QuantityField autoFocus={!startsAtLot} ref={quantity} item={item} value={draft} onChange={change} error={qtyError} />
          <SimilarLots lots={matches?.near} onUse={change} />
        </>
      )}
    </Sheet>
  );
}
