import { useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { countStore } from '@/database/stores/counts';
import { ItemChooser } from '@/features/items/components/ItemChooser';
import { readItem } from '@/features/items/data/items.repository';
import { LotIdentityFields, type IdentityDraft } from '@/features/lots/components/LotIdentityFields';
import { QuantityField, readQuantityDraft, type QuantityDraft } from '@/features/lots/components/QuantityField';
import { SimilarLots } from '@/features/lots/components/SimilarLots';
import { draftOfExpiry, expiryOfDraft, UNSET_EXPIRY } from '@/features/lots/expiryDraft';
import { useLotMatches } from '@/features/lots/hooks/useLotMatches';
import { useLedger } from '@/providers/LedgerProvider';
import { useRead } from '@/providers/reads';
import { Button } from '@/shared/components/Button';
import { ask } from '@/shared/components/dialog';
import { Cluster } from '@/shared/components/layout';
import { Callout } from '@/shared/components/Callout';
import { Sheet } from '@/shared/components/Sheet';
import { toast } from '@/shared/components/toast';
import { Txt } from '@/shared/components/Txt';
import { useAction } from '@/shared/hooks/useAction';
import { useSheetGuard } from '@/shared/hooks/useLeaveGuard';
import type { Day } from '@/shared/utils/day';
import { formatNumber } from '@/shared/utils/numbers';
import { addToCount, enterCount } from '@/stock/commands/countEntry';
import { accepted, valueOrFault } from '@/stock/refusal';
import { formatExpiry } from '@/stock/rules/expiry';
import { BLANK_LOT, checkIdentity, lotCaption } from '@/stock/rules/lotIdentity';

/** What is known of a found lot when its form opens: from the count's scope, or from a scanned code. */
export interface FoundLotStart {
  itemId: number | null;
  lotNo?: string;
  expiry?: Day | null;
}

interface Props {
  start: FoundLotStart;
  onCounted(): void;
  onClose(): void;
}

/** Adds a lot that is on the shelf but not on the sheet. If the ledger knows the lot, the figure goes on that lot's line. */
export function FoundLot({ start, onCounted, onClose }: Props) {
  const ledger = useLedger();
  const [itemId, setItemId] = useState(start.itemId);
  const item = useRead(['item', itemId], async (sql) => (itemId === null ? null : readItem(sql, itemId)));
  const [initial] = useState<IdentityDraft & QuantityDraft>({
    lotNo: start.lotNo ?? '',
    expiry: start.expiry ? draftOfExpiry(start.expiry) : UNSET_EXPIRY,
    qty: '',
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

  const add = useAction(async () => {
    if (!item || qty === null || expiry === undefined) return;
    const lot = { itemId: item.id, ...accepted(checkIdentity({ lotNo, expiry })) };
    const earlier = (await ledger.database.read((sql) => countStore(sql).lineFor(lot)))?.counted ?? null;
    const how = earlier === null ? 'replace' : await askHowToJoin(lotCaption(lot), earlier, qty);
    if (how === null) return;
    const line = await (how === 'add' ? addToCount : enterCount)(ledger, lot, qty);
    onCounted();
    toast(`${item.name}, ${lotCaption(lot)}: ${formatNumber(line.counted ?? 0)} counted.`);
    onClose();
  });

  const footer = item && (
    <>
      {add.error && <Callout tone="danger" message={add.error} />}
      {expiry !== undefined && matches && (
        <Txt variant="label" centered>
          {matches.exact
            ? `Counts ${lotCaption(matches.exact)}, book ${formatNumber(matches.exact.qty)}`
            : `New lot · ${formatExpiry(expiry)}`}
        </Txt>
      )}
      <Button label="Add to the count" disabled={qty === null || expiry === undefined} busy={add.busy} onPress={add.run} />
    </>
  );
  return (
    <Sheet title="Found lot" list={itemId === null} onClose={close} footer={footer}>
      {itemId === null && <ItemChooser onChoose={(chosen) => setItemId(chosen.id)} />}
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

function askHowToJoin(lot: string, earlier: number, qty: number) {
  return ask({
    title: 'This lot is already counted',
    message: `${lot} stands at ${formatNumber(earlier)} on the sheet.`,
    choices: [
      { value: 'add', label: `Add: ${formatNumber(earlier)} + ${formatNumber(qty)} = ${formatNumber(earlier + qty)}` },
      { value: 'replace', label: `Replace with ${formatNumber(qty)}` },
    ],
  });
}
