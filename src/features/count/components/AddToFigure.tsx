import { useState } from 'react';

import { BoxFields, emptyBoxes } from '@/features/lots/components/BoxFields';
import { Button } from '@/shared/components/Button';
import { FieldError } from '@/shared/components/Field';
import { Sheet } from '@/shared/components/Sheet';
import { Txt } from '@/shared/components/Txt';
import { useSheetGuard } from '@/shared/hooks/useLeaveGuard';
import { formatNumber } from '@/shared/utils/numbers';
import { valueOrFault } from '@/stock/refusal';
import { lotCaption } from '@/stock/rules/lotIdentity';
import { checkQuantity, readBoxes, WHOLE } from '@/stock/rules/quantity';

import type { SheetLine } from '../data/sheet.repository';

interface Props {
  line: SheetLine;
  onAdd(more: number): void;
  onClose(): void;
}

/** For a lot that sits in two places: 7 on the shelf + 2 × 12 in the back. */
export function AddToFigure({ line, onAdd, onClose }: Props) {
  const item = { ...WHOLE, packs: [], ...line };
  const [draft, setDraft] = useState(emptyBoxes(item));
  const [added, addedFault] = valueOrFault(readBoxes(draft, WHOLE, 0));
  const [total, totalFault] = added === null ? [null, null] : valueOrFault(checkQuantity((line.counted ?? 0) + added, 0));
  const fault = addedFault ?? totalFault;
  const close = useSheetGuard(draft.boxes !== '' || draft.loose !== '', onClose);
  const terms = [
    line.counted !== null && formatNumber(line.counted),
    draft.boxes.trim() && `${draft.boxes} × ${draft.perBox}`,
    draft.loose.trim(),
  ];

  function count() {
    if (added !== null) onAdd(added);
    onClose();
  }

  return (
    <Sheet
      title={line.counted === null ? 'Count in boxes' : `Add to ${formatNumber(line.counted)}`}
      onClose={close}
      footer={
        <Button
          label={total === null ? 'Count' : `Count ${formatNumber(total)} ${line.unit}`}
          disabled={total === null}
          onPress={count}
        />
      }>
      <Txt variant="meta">{`${line.itemName} · ${lotCaption(line)}`}</Txt>
      <BoxFields item={item} value={draft} onChange={setDraft} />
      {fault ? (
        <FieldError>{fault}</FieldError>
      ) : (
        <Txt variant="figure" aria-live="polite">
          {total === null ? ' ' : `${terms.filter(Boolean).join(' + ')} = ${formatNumber(total)}`}
        </Txt>
      )}
    </Sheet>
  );
}
