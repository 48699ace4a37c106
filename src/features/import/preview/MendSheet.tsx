import { useState } from 'react';

import { useToday } from '@/providers/CalendarProvider';
import { Button } from '@/shared/components/Button';
import { Callout } from '@/shared/components/Callout';
import { DayChooser } from '@/shared/components/DayChooser';
import { Sheet } from '@/shared/components/Sheet';
import { countedIn } from '@/stock/import/amounts';
import { isNamed, packKey, type ImportChoices } from '@/stock/import/choices';
import type { Mend, PlannedRow } from '@/stock/import/planned';
import { FIELD_NAMES, type RowValues } from '@/stock/import/types';
import { Refusal } from '@/stock/refusal';
import { inUnits, readQuantity, type Scale } from '@/stock/rules/quantity';

import type { Choose } from '../hooks/useReview';
import { ExpirySheet } from './ExpirySheet';
import { ItemSheet } from './ItemSheet';
import { ValueSheet } from './ValueSheet';

interface Props {
  row: PlannedRow;
  /** The lines of its order, or its own line where it has no order number. */
  lines: readonly number[];
  choices: ImportChoices;
  choose: Choose;
  onClose(): void;
}

function readAmount(typed: string, scale: Scale, least: 0 | 1): number | Refusal {
  const steps = readQuantity(typed, scale, least) ?? new Refusal('invalid-quantity', 'Type a quantity.');
  return steps instanceof Refusal ? steps : inUnits(steps, scale);
}

/** The choices that take back what the owner has changed on a row; null where that is nothing. */
function unmending({ line, values, item }: PlannedRow, { mends, skipped, packSizes }: ImportChoices): ImportChoices | null {
  const pack = packKey(values, (item && countedIn(values, item)) ?? '');
  if (!mends?.[line] && !skipped?.[line] && !packSizes?.[pack]) return null;
  return { mends: { [line]: undefined }, skipped: { [line]: false }, packSizes: { [pack]: undefined } };
}

/** Asks for whatever would mend a row. A sound row can be given another item, or have its mend taken back. */
export function MendSheet({ row, lines, choices, choose, onClose }: Props) {
  const today = useToday();
  const { line, values, item, record } = row;
  const fault = row.status === 'error' && !row.heldBack ? row : undefined;
  const unmend = unmending(row, choices);
  const [mend, setMend] = useState<Mend | undefined>(fault ? fault.mend : unmend ? undefined : 'item');

  const give = (given: RowValues, to: readonly number[] = [line]) =>
    choose({ mends: Object.fromEntries(to.map((each) => [each, given])) });
  if (mend === 'item') return <ItemSheet row={row} choose={choose} onClose={onClose} />;
  if (mend === 'day')
    return <DayChooser today={today} value={today} onChoose={(day) => give({ day }, lines)} onClose={onClose} />;

  const isDatedBack = mend === 'qty' && record !== undefined && record.day < today;
  const reason = (
    <Callout tone={fault ? 'danger' : 'neutral'} message={fault?.reason ?? `You changed row ${line} in this preview.`}>
      {isNamed(values) && <Button compact variant="secondary" label="Another item" onPress={() => setMend('item')} />}
      {isDatedBack && <Button compact variant="secondary" label="Another day" onPress={() => setMend('day')} />}
      {fault && unmend && <Button compact variant="secondary" label="Undo my change" onPress={() => choose(unmend)} />}
    </Callout>
  );
  const other = <Button variant="quiet" label="Leave this row out" onPress={() => choose({ skipped: { [line]: true } })} />;
  const frame = { title: item?.name ?? (row.label || `Row ${line}`), onClose, other, children: reason };
  const counted = item && countedIn(values, item);

  if (mend === 'expiry') return <ExpirySheet {...frame} itemId={item?.id ?? 0} onGive={give} />;
  if (mend === 'packSize' && item && counted) {
    return (
      <ValueSheet
        {...frame}
        field={{ label: `One ${counted} holds, in ${item.unit}`, inputMode: 'decimal' }}
        read={(typed) => readAmount(typed, item, 1)}
        onGive={(size) => choose({ packSizes: { [packKey(values, counted)]: size } })}
      />
    );
  }
  if (mend === 'qty' || mend === 'cases') {
    const inCases = values.qty === undefined && (mend === 'cases' || values.cases !== undefined);
    const unit = inCases ? 'cases' : (values.unit ?? counted ?? item?.unit);
    const sign = record?.returns ? -1 : 1;
    return (
      <ValueSheet
        {...frame}
        field={{ label: unit ? `Quantity, in ${unit}` : 'Quantity', inputMode: 'decimal' }}
        // The plan knows whether this item takes a fraction of what the row counts in.
        read={(typed) => readAmount(typed, { fractional: /[.,]/.test(typed) }, 0)}
        onGive={(amount) => give(inCases ? { qty: undefined, cases: sign * amount } : { qty: sign * amount, cases: undefined })}
      />
    );
  }
  const units = fault?.faults?.[0]?.units;
  const footer = fault ? (
    <>
      {units?.map((unit) => (
        <Button key={unit} variant="secondary" label={`It counts in ${unit}`} onPress={() => give({ unit })} />
      ))}
      {mend && mend !== 'packSize' && !units && (
        <Button label={`Do not read “${FIELD_NAMES[mend]}”`} onPress={() => give({ [mend]: undefined })} />
      )}
      {other}
    </>
  ) : (
    unmend && <Button label="Undo my change" onPress={() => choose(unmend)} />
  );
  return (
    <Sheet title={frame.title} onClose={onClose} footer={footer}>
      {reason}
    </Sheet>
  );
}
