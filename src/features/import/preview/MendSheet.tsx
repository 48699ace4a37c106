import { useState, type ReactNode } from 'react';

import { ItemChooser } from '@/features/items/components/ItemChooser';
import { ExpiryField } from '@/features/lots/components/ExpiryField';
import { expiryOfDraft, UNSET_EXPIRY } from '@/features/lots/expiryDraft';
import { DayChooser } from '@/shared/components/DayChooser';
import { useToday } from '@/providers/CalendarProvider';
import { useLedger } from '@/providers/LedgerProvider';
import { Button } from '@/shared/components/Button';
import { Callout } from '@/shared/components/Callout';
import { attempt } from '@/shared/components/dialog';
import { Sheet } from '@/shared/components/Sheet';
import { useSheetGuard } from '@/shared/hooks/useLeaveGuard';
import { bringBackItem } from '@/stock/commands/items';
import { countedIn } from '@/stock/import/amounts';
import { namingKey, packKey } from '@/stock/import/choices';
import { isGood, type PlannedRow } from '@/stock/import/planned';
import { FIELD_NAMES, type RowValues } from '@/stock/import/types';
import { Refusal } from '@/stock/refusal';
import { inUnits, readQuantity, type Scale } from '@/stock/rules/quantity';

import type { Choose } from '../hooks/useReview';
import { ValueSheet } from './ValueSheet';

interface Props {
  row: PlannedRow;
  /** The lines of its order, or its own line where it has no order number. */
  lines: readonly number[];
  choose: Choose;
  onClose(): void;
}

function readAmount(typed: string, scale: Scale, least: 0 | 1): number | Refusal {
  const steps = readQuantity(typed, scale, least) ?? new Refusal('invalid-quantity', 'Type a quantity.');
  return steps instanceof Refusal ? steps : inUnits(steps, scale);
}

function ItemSheet({ row, choose, onClose }: Omit<Props, 'lines'>) {
  const ledger = useLedger();
  const give = (itemId: number | null) => choose({ items: { [namingKey(row.values)]: itemId } });
  const archived = row.item?.archived ? row.item : undefined;
  const bringBack = archived && (() => attempt('Not brought back', () => bringBackItem(ledger, archived.id).then(onClose)));
  const header = (
    <Callout
      tone="neutral"
      message={!isGood(row) && row.mend === 'item' ? row.reason : `The list calls it “${row.label}”.`}
      detail="Your choice holds for every row like it, in later lists too.">
      {bringBack && <Button compact variant="secondary" label="Bring it back" onPress={bringBack} />}
      <Button compact variant="secondary" label="It is not stock" onPress={() => give(null)} />
    </Callout>
  );
  return (
    <Sheet list title={`Which item is “${row.label}”?`} onClose={onClose}>
      <ItemChooser header={header} onChoose={(item) => give(item.id)} />
    </Sheet>
  );
}

interface ExpiryProps {
  title: string;
  itemId: number;
  onGive(values: RowValues): void;
  onClose(): void;
  children: ReactNode;
  other: ReactNode;
}

function ExpirySheet({ title, itemId, onGive, onClose, children, other }: ExpiryProps) {
  const [draft, setDraft] = useState(UNSET_EXPIRY);
  const close = useSheetGuard(draft !== UNSET_EXPIRY, onClose);
  const expiry = expiryOfDraft(draft);
  const footer = (
    <>
      <Button label="Use this" disabled={expiry === undefined} onPress={() => onGive({ expiry })} />
      {other}
    </>
  );
  return (
    <Sheet title={title} onClose={close} footer={footer}>
      {children}
      <ExpiryField itemId={itemId} value={draft} onChange={setDraft} />
    </Sheet>
  );
}

/** Asks for whatever would mend a row. For a sound row, that can only be another item. */
export function MendSheet({ row, lines, choose, onClose }: Props) {
  const today = useToday();
  const { values, item } = row;
  const fault = row.status === 'error' && !row.heldBack ? row : undefined;
  const isNamed = [values.name, values.sku, values.ean13, values.gtin14].some(Boolean);
  const [choosingItem, setChoosingItem] = useState(!fault || fault.mend === 'item');
  if (!fault || choosingItem) return <ItemSheet row={row} choose={choose} onClose={onClose} />;

  const { mend } = fault;
  const give = (given: RowValues, to = [row.line]) => choose({ mends: Object.fromEntries(to.map((line) => [line, given])) });
  const title = item?.name ?? (row.label || `Row ${row.line}`);
  const reason = <Callout tone="danger" message={fault.reason} />;
  const other = isNamed && <Button variant="quiet" label="Choose another item" onPress={() => setChoosingItem(true)} />;
  const frame = { title, onClose, other, children: reason };
  const counted = item && countedIn(values, item);

  if (mend === 'day')
    return <DayChooser today={today} value={today} onChoose={(day) => give({ day }, [...lines])} onClose={onClose} />;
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
    const sign = row.record?.returns ? -1 : 1;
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
  const cell = mend === 'item' || mend === 'packSize' ? undefined : mend;
  const footer = (
    <>
      {cell && <Button label={`Leave out “${FIELD_NAMES[cell]}”`} onPress={() => give({ [cell]: undefined })} />}
      {other}
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <Callout
        tone="danger"
        message={fault.reason}
        detail={`This is row ${row.line} of the list. You can also mend it there, and import the list again.`}
      />
    </Sheet>
  );
}
