import type { Transaction } from '../ports';
import { gtinsOf } from '../rules/gtin';
import type { Item } from '../types';
import { LISTED_DETAILS, type ListedDetails } from './planned';

export const listedDetailsOf = (item: ListedDetails) =>
  Object.fromEntries(LISTED_DETAILS.map((field) => [field, item[field]])) as ListedDetails;

const codesOf = (item: Item) => [...(item.sku ? [`sku ${item.sku}`] : []), ...gtinsOf(item)];

/**
 * The part of an import's undo that is not stock: the items that it made are archived, those that it changed are as before, and
 * the owner's choices of item are forgotten. An item that has since been used, or edited, stays as it is.
 */
export async function takeBackItems({ imports, items, now }: Transaction, importId: number): Promise<void> {
  await imports.forgetChoices(importId);
  await imports.archiveUnused(importId, now);

  const changed = (await imports.changedItems(importId)).filter(
    ({ item, after }) => JSON.stringify(listedDetailsOf(item)) === JSON.stringify(after),
  );
  const remeasured = changed.filter(({ item, before }) => item.unit !== before.unit || item.fractional !== before.fractional);
  const fixed = new Set(await imports.everUsed(remeasured.map(({ item }) => item.id)));
  const restored = changed.filter(({ item }) => !fixed.has(item.id)).map(({ item, before }) => ({ ...item, ...before }));
  const others = await items.activeByCodes(
    restored.flatMap(({ sku }) => sku ?? []),
    restored.flatMap(gtinsOf),
  );
  const holders = new Map(others.flatMap((other) => codesOf(other).map((code) => [code, other.id])));
  await items.update(
    restored.filter((item) => codesOf(item).every((code) => (holders.get(code) ?? item.id) === item.id)),
    now,
  );
}
