import { MAX_QUANTITY } from '@/config/limits';

import { isStored, stockInRefusal, tooMuchIn } from '../posting';
import { firstRefusal, notFound, onLine, Refusal } from '../refusal';
import { checkMemo } from '../rules/itemDetails';
import type { Timing } from '../rules/lateEntry';
import { checkIdentity } from '../rules/lotIdentity';
import { checkQuantity, checkUnitCost } from '../rules/quantity';
import type { ItemLotIdentity, MovementDetails } from '../types';
import type { Draft } from './draft';
import type { Position } from './position';
import type { Projection } from './projection';
import type { DeliveryLine, PlannedReceipt } from './types';

/** The identities, as they are stored, of the lines that have a valid one. */
export function identitiesOf(lines: readonly ItemLotIdentity[]): ItemLotIdentity[] {
  return lines.flatMap((line) => {
    const identity = checkIdentity(line);
    return identity instanceof Refusal ? [] : { itemId: line.itemId, ...identity };
  });
}

export interface CheckedReceipt {
  position: Position;
  details: MovementDetails;
}

/** A line's lot and movement, or what is wrong with the line itself. */
export function checkReceipt(projection: Projection, line: DeliveryLine, timing: Timing): CheckedReceipt | Refusal {
  const { itemId, qty, unitCost = null, source = 'MANUAL' } = line;
  const item = projection.item(itemId);
  if (!item) return notFound('item');
  const identity = checkIdentity(line);
  const memo = checkMemo(line.memo);
  const invalid = firstRefusal(checkQuantity(qty, 1, item), unitCost === null ? null : checkUnitCost(unitCost, item.unit));
  if (invalid) return invalid;
  if (identity instanceof Refusal) return identity;
  if (memo instanceof Refusal) return memo;
  const position = projection.positionFor({ itemId, ...identity }, timing.day);
  return { position, details: { type: 'RECEIVE', qty, unitCost, memo, source } };
}

/** Adds a checked line to the draft, unless its lot may not take it. */
export function takeIn(draft: Draft, { position, details }: CheckedReceipt, timing: Timing): Refusal | null {
  const item = draft.projection.item(position.lot.itemId);
  if (!item) return notFound('item');
  const refusal = position.qty + details.qty > MAX_QUANTITY ? tooMuchIn(position.lot, item) : stockInRefusal(item, position.lot);
  if (!refusal) draft.add(position, timing, details);
  return refusal;
}

export function plannedReceipt(
  projection: Projection,
  line: DeliveryLine,
  checked: CheckedReceipt | Refusal,
  refusal: Refusal | null,
): PlannedReceipt {
  const lot = checked instanceof Refusal ? null : checked.position.lot;
  return { item: projection.item(line.itemId), lot: lot && isStored(lot) ? lot : null, held: Boolean(lot?.held), refusal };
}

/** Adds new goods. Each line goes to the lot that has its identity, or else starts one. */
export function draftReceipts(
  draft: Draft,
  lines: readonly DeliveryLine[],
  timing: Timing,
  extra: Partial<MovementDetails> = {},
): PlannedReceipt[] {
  return lines.map((line, index) => {
    const checked = checkReceipt(draft.projection, line, timing);
    if (checked instanceof Refusal) return plannedReceipt(draft.projection, line, checked, onLine(index, checked));
    const { position } = checked;
    // New goods open a merged lot again, and are not passed on.
    const { merge } = position;
    position.merge = null;
    const refusal = takeIn(draft, { position, details: { ...checked.details, line: index, ...extra } }, timing);
    if (refusal) position.merge = merge;
    return plannedReceipt(draft.projection, line, checked, onLine(index, refusal));
  });
}
