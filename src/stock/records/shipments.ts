import type { Day } from '@/shared/utils/day';

import { firstRefusal, notFound, onLine, Refusal } from '../refusal';
import { availableOn, checkShipment, leftOutOf, splitShipment, withinLock, type Kept, type Shelf } from '../rules/fefo';
import { checkMemo } from '../rules/itemDetails';
import type { Timing } from '../rules/lateEntry';
import type { Lot, Quantity, Source } from '../types';
import type { Draft } from './draft';
import { takesOf } from './foundStock';
import { canGive, type Position } from './position';
import type { Projection } from './projection';
import type { Leeway, OrderLine, PlannedShipment } from './types';

/** What all lines of an order have in common. */
export interface Terms extends Leeway {
  timing: Timing;
  /** The earliest expiry that the customer takes. */
  goodUntil: Day | null;
  source?: Source;
  /** On an amendment: what the order has from each lot, and no line has claimed yet. */
  kept?: Map<number, Kept>;
  /** The amendment leaves the day as it is, so what the order had is certainly there for it. */
  sameDay?: boolean;
}

/** An item's lots as an order on these terms may take them. */
export function shelfFor(projection: Projection, itemId: number, terms: Terms, line: Leeway = {}): Shelf {
  const { timing } = terms;
  const positions = projection.lotsOf(itemId);
  const keptFrom = ({ lot }: Position) => terms.kept?.get(lot.id)?.qty ?? 0;
  const leastOf = (position: Position) => Math.max(canGive(position, timing), terms.sameDay ? keptFrom(position) : 0);
  // A merged lot gives only what an amended order keeps from it, and that much is set aside in the lot that took it over.
  // Whether that lot can spare it is checked once all lines are drafted.
  const setAside = new Map<Position, Quantity>();
  for (const position of positions.filter((each) => each.merge)) {
    const qty = keptFrom(position);
    setAside.set(position, qty);
    projection.move(position, -qty, timing);
  }
  const lots: Lot[] = [];
  for (const position of positions) {
    const qty = setAside.get(position) ?? leastOf(position);
    if (qty > 0 || keptFrom(position) > 0) lots.push(qty === position.lot.qty ? position.lot : { ...position.lot, qty });
  }
  for (const [position, qty] of setAside) projection.move(position, qty, timing);
  return {
    lots,
    today: terms.timing.day,
    goodUntil: terms.goodUntil,
    includeExpired: line.includeExpired ?? terms.includeExpired ?? false,
    includeShort: line.includeShort ?? terms.includeShort ?? false,
    kept: terms.kept && new Map(terms.kept),
    scale: projection.item(itemId) ?? undefined,
  };
}

/** Splits a line over its lots and, unless it is refused, takes the goods. `place` is its place in the record. */
export function draftShipment(draft: Draft, line: OrderLine, place: number, terms: Terms): PlannedShipment {
  const { projection } = draft;
  const item = projection.item(line.itemId);
  const shelf = shelfFor(projection, line.itemId, terms, line);
  const takes = takesOf(projection, line, terms.timing) ?? splitShipment(shelf, line.qty, line);
  const removed = terms.kept !== undefined && line.qty === 0;
  const checked = removed ? [] : checkShipment(shelf, line.qty, takes, line);
  const memo = checkMemo(line.memo);
  const refusal = onLine(place, item ? firstRefusal(checked, memo) : notFound('item'), line.itemId);
  const rows = refusal || checked instanceof Refusal ? [] : checked;
  for (const { lot, qty, proposedLotId } of rows) {
    const source = line.source ?? terms.source ?? 'MANUAL';
    const details = { qty: -qty, line: place, proposedLotId, source, memo: memo instanceof Refusal ? null : memo };
    draft.add(projection.position(lot.id), terms.timing, { type: 'SHIP', ...details });
    const kept = terms.kept?.get(lot.id);
    if (kept) terms.kept?.set(lot.id, { qty: Math.max(0, kept.qty - qty), returned: Math.max(0, kept.returned - qty) });
  }
  return { item, shelf, takes, rows, refusal, available: availableOn(withinLock(shelf, line)), leftOut: leftOutOf(shelf) };
}
