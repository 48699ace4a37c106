import { useState } from 'react';

import { readItem } from '@/features/items/data/items.repository';
import { QuantityField } from '@/features/lots/components/QuantityField';
import { emptyBoxes, readQuantityDraft, type QuantityDraft } from '@/features/lots/quantityDraft';
import { useLedger } from '@/providers/LedgerProvider';
import { useRead } from '@/providers/reads';
import { Button } from '@/shared/components/Button';
import { Callout } from '@/shared/components/Callout';
import { Sheet } from '@/shared/components/Sheet';
import { Txt } from '@/shared/components/Txt';
import { useAction } from '@/shared/hooks/useAction';
import { useSheetGuard } from '@/shared/hooks/useLeaveGuard';
import { addToCount } from '@/stock/commands/countEntry';
import { valueOrFault } from '@/stock/refusal';
import type { PlacedLine } from '@/stock/rules/count';
import { lotCaption } from '@/stock/rules/lotIdentity';
import { formatAmount, formatQuantity } from '@/stock/rules/quantity';
import type { Item } from '@/stock/types';

interface Props {
  line: PlacedLine;
  onAdded(line: PlacedLine): void;
  onClose(): void;
}

/** Adds packs and loose units to a lot's figure: 7 + 2 × 12. */
export function AddToFigure(props: Props) {
  const { itemId } = props.line;
  const item = useRead(['item', itemId], (sql) => readItem(sql, itemId));
  return item ? <AddForm {...props} item={item} /> : null;
}

function AddForm({ line, item, onAdded, onClose }: Props & { item: Item }) {
  const ledger = useLedger();
  const [draft, setDraft] = useState<QuantityDraft>({ qty: '', boxes: emptyBoxes(item) });
  const [more, fault] = valueOrFault(readQuantityDraft(draft, item, 0));
  const total = more === null ? null : (line.counted ?? 0) + more;
  const close = useSheetGuard(more !== null || fault !== null, onClose);
  const add = useAction(async () => {
    if (more === null) return;
    onAdded((await addToCount(ledger, line, more)).line);
    onClose();
  });

  const footer = (
    <>
      {add.error && <Callout tone="danger" message={add.error} />}
      <Button
        label={total === null ? 'Count' : `Count ${formatAmount(total, item)}`}
        disabled={total === null}
        busy={add.busy}
        onPress={add.run}
      />
    </>
  );
  return (
    <Sheet title={item.name} onClose={close} footer={footer}>
      <Txt variant="meta">
        {lotCaption(line) + (line.counted === null ? '' : ` · adding to the ${formatQuantity(line.counted, item)} counted`)}
      </Txt>
      <QuantityField
        autoFocus
        item={item}
        value={draft}
        onChange={(changes) => setDraft({ ...draft, ...changes })}
        error={fault}
      />
    </Sheet>
  );
}
