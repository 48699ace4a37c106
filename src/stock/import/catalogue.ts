import { foldText } from '@/shared/utils/text';

import { Refusal } from '../refusal';
import { gtinsOf, printedBarcode, readingsOf } from '../rules/gtin';
import type { Item } from '../types';
import type { DraftItem, ItemStep } from './planned';
import type { RowValues } from './types';

/** Matches rows to items, and lets later rows see what earlier ones did to them. */
export interface Catalogue {
  byId(id: number): DraftItem | undefined;
  /** Undefined where the row names no item yet. */
  match(values: RowValues): DraftItem | undefined | Refusal;
  hasName(name: string): boolean;
  take(step: ItemStep): void;
}

type Coded = Pick<Partial<DraftItem>, 'sku' | 'ean13' | 'gtin14' | 'packs'>;

export const sameSku = (one: string, other: string): boolean => one.toUpperCase() === other.toUpperCase();

const codesOf = (item: Coded) => [...(item.sku ? [`sku ${item.sku.toUpperCase()}`] : []), ...gtinsOf(item)];

const codeName = (code: string, { sku }: RowValues) =>
  code.startsWith('sku ') ? `SKU ${sku}` : `barcode ${printedBarcode(code)}`;

const unclear = (message: string) => new Refusal('duplicate', message, { field: 'item' });

/** A row that matched none of an item's codes can still mean it, unless both have a code of the same kind. */
const mayMean = (values: RowValues, item: DraftItem) =>
  !(['sku', 'ean13', 'gtin14'] as const).some((code) => values[code] && item[code]);

/** Those that pass `test`, unless none does. */
function preferring(items: DraftItem[], test: (item: DraftItem) => boolean): DraftItem[] {
  const passing = items.length > 1 ? items.filter(test) : items;
  return passing.length > 0 ? passing : items;
}

function addTo(index: Map<string, Set<DraftItem>>, key: string, item: DraftItem): void {
  index.set(key, (index.get(key) ?? new Set()).add(item));
}

/**
 * Matches by SKU in any letter case, then by any barcode, then by name. A code that a row replaces stays with its item until
 * the import ends, so the outcome never depends on the order in which items are stored. `wholeItems` is for a list that
 * describes each item in full, as an export does: there, two items of one name are told apart by one having no code.
 */
export function catalogueOf(stored: readonly Item[], wholeItems: boolean): Catalogue {
  const byId = new Map<number, DraftItem>(stored.map((item) => [item.id, { ...item }]));
  const byCode = new Map<string, Set<DraftItem>>();
  const byName = new Map<string, Set<DraftItem>>();
  /** Codes that no stored item had. */
  const listedCodes = new Set<string>();

  function index(item: DraftItem): void {
    for (const code of codesOf(item)) addTo(byCode, code, item);
    if (!item.isSample) addTo(byName, foldText(item.name), item);
  }
  byId.forEach(index);

  function matchCodes(values: RowValues, archived: boolean): DraftItem | undefined | Refusal {
    let item: DraftItem | undefined;
    for (const code of codesOf(values)) {
      const holders = [
        ...(readingsOf(code)
          .map((reading) => byCode.get(reading))
          .find(Boolean) ?? []),
      ].filter((holder) => holder.archived === archived);
      const [holder, another] = preferring(holders, ({ sku }) => sku === values.sku);
      if (!holder) continue;
      if (archived) return holder;
      const named = codeName(code, values);
      if (another) return unclear(`${holder.name} and ${another.name} both have the ${named}, in different letter case.`);
      if (holder.isSample) return unclear(`The sample item ${holder.name} has the ${named}. Remove the sample data first.`);
      if (item && holder !== item) return unclear(`This row is ${item.name}, but the ${named} belongs to ${holder.name}.`);
      if (!item && listedCodes.has(code) && values.name && foldText(values.name) !== foldText(holder.name)) {
        return unclear(`An earlier row gives the ${named} to ${holder.name}.`);
      }
      item = holder;
    }
    return item;
  }

  function matchName(values: RowValues, archived: boolean): DraftItem | undefined | Refusal {
    const hasCode = codesOf(values).length > 0;
    const isBare = (item: DraftItem) => codesOf(item).length === 0;
    const named = [...(byName.get(foldText(values.name ?? '')) ?? [])].filter(
      (item) => item.archived === archived && mayMean(values, item) && !(wholeItems && hasCode && item.id < 0 && isBare(item)),
    );
    const spelt = preferring(named, (item) => item.name === values.name);
    const meant = wholeItems ? preferring(spelt, isBare) : spelt;
    return meant.length > 1 && !archived
      ? unclear(`${meant.length} items have this name. Choose the one that is meant.`)
      : meant[0];
  }

  return {
    byId: (id) => byId.get(id),
    match: (values) =>
      matchCodes(values, false) ?? matchName(values, false) ?? matchCodes(values, true) ?? matchName(values, true),
    hasName: (name) => [...(byName.get(foldText(name)) ?? [])].some((item) => !item.archived),
    take({ item, creates, to }) {
      if (!creates && Object.keys(to).length === 0) return;
      Object.assign(item, to);
      for (const code of codesOf(item)) if (!byCode.get(code)?.has(item)) listedCodes.add(code);
      index(item);
    },
  };
}
