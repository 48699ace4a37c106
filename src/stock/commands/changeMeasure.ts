import type { StockRepository, Transaction } from '../ports';
import { accepted, Refusal } from '../refusal';
import { convertCost, convertQuantity, stepShift, unitShift } from '../rules/units';
import type { Item, Measure, Quantity } from '../types';

export interface MeasureChange {
  /** Between g and kg, or ml and l. Any other new unit is only a new name for the same figures. */
  converts: boolean;
  hasHistory: boolean;
  /** The stock in the new measure. */
  onHand: Quantity;
}

/** What a new unit, or a change between whole and fractional, would do to an item. Nothing is ever rounded. */
export async function planMeasureChange(repository: StockRepository, item: Item, to: Measure): Promise<MeasureChange | Refusal> {
  const shift = stepShift(item, to);
  const converts = Boolean(unitShift(item.unit, to.unit));
  const field = converts ? 'unit' : 'fractional';
  if ((converts || shift !== 0) && (await repository.drafts.hasItem(item.id))) {
    const message = `An unfinished delivery or order has ${item.name} in ${item.unit}. Finish or discard it on Home first.`;
    return new Refusal('invalid-input', message, { field });
  }
  const { hasHistory, largest, uneven, costs } = await repository.rescale.survey(item.id, 10 ** Math.max(0, -shift));
  const misfit = [
    ...[uneven, largest].map((qty) => qty !== null && convertQuantity(qty, item, to)),
    ...costs.map((cost) => converts && convertCost(cost, item.unit, to.unit)),
  ].find((converted) => converted instanceof Refusal);
  if (misfit) return new Refusal(misfit.code, `This item’s history does not fit. ${misfit.message}`, { field });
  return { converts, hasHistory, onHand: (item.onHand * 10 ** Math.max(0, shift)) / 10 ** Math.max(0, -shift) };
}

/** The one way in which stored quantities change without a movement. The item's own safety stock and packs are the caller's. */
export async function changeMeasure(tx: Transaction, item: Item, to: Measure): Promise<void> {
  accepted(await planMeasureChange(tx, item, to));
  await tx.rescale.apply(item.id, to, { steps: stepShift(item, to), costs: -(unitShift(item.unit, to.unit) ?? 0) });
}
