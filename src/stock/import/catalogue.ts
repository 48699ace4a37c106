import { foldText } from '@/shared/utils/text';

import type { StockRepository } from '../ports';
import { Refusal } from '../refusal';
import { gtinsOf } from '../rules/gtin';
import { ITEM_DEFAULTS } from '../rules/itemDetails';
import type { Item, ItemDetails } from '../types';
import { FIELD_NAMES, ITEM_FIELDS, type ItemValues } from './types';

type ItemField = keyof ItemValues;

/** An item as the rows so far have left it. One that the import creates has a negative id. */
export interface DraftItem extends ItemDetails {
  id: number;
  isSample: boolean;
  /** The row that first gave each field. */
  givenBy: Partial<Record<ItemField, number>>;
}

interface ItemChange {
  field: ItemField;
  from: string | number | null;
  to: string | number;
}

/** What a row would do to its item. */
export interface ItemStep {
  item: DraftItem;
  creates: boolean;
  changes: ItemChange[];
  /** It creates an item with a name that another one has. */
  namesake: boolean;
}

export interface Catalogue {
  stepFor(values: ItemValues): ItemStep | Refusal;
  /** Lets later rows see the step. */
  take(step: ItemStep, values: ItemValues, line: number): void;
}

const codesOf = (item: Pick<Partial<ItemDetails>, 'sku' | 'ean13' | 'gtin14'>) => [
  ...(item.sku ? [`sku ${item.sku}`] : []),
  ...gtinsOf(item),
];

const codeName = (code: string) => (code.startsWith('sku ') ? `SKU ${code.slice(4)}` : `barcode ${code.replace(/^0/, '')}`);

/** The stored items that these rows could mean or clash with. */
export async function itemsMeantBy(repository: StockRepository, rows: readonly ItemValues[]): Promise<Item[]> {
  const distinct = (pick: (row: ItemValues) => string | string[]) => [...new Set(rows.flatMap(pick))];
  const coded = await repository.items.activeByCodes(
    distinct((row) => row.sku ?? []),
    distinct(gtinsOf),
  );
  const named = await repository.imports.activeByNames(distinct((row) => row.name ?? []));
  return [...new Map([...coded, ...named].map((item) => [item.id, item])).values()];
}

function changesTo(item: DraftItem, values: ItemValues): ItemChange[] | Refusal {
  const changes: ItemChange[] = [];
  for (const field of ITEM_FIELDS) {
    const [from, to] = [item[field], values[field]];
    if (to === undefined || to === from) continue;
    const earlier = item.givenBy[field];
    if (earlier === undefined) changes.push({ field, from, to });
    else if (field === 'sku' || foldText(String(from)) !== foldText(String(to))) {
      return new Refusal(
        'duplicate',
        `${FIELD_NAMES[field]}: Row ${earlier} is the same item, and says “${from}” in place of “${to}”.`,
      );
    }
  }
  return changes;
}

/**
 * Matches rows to items: by SKU, then by barcode, and a row with neither by its exact name. A code that a row replaces
 * stays with its item until the import ends, so the outcome never depends on the order in which items are stored.
 * With `keepDetails`, stored items are matched and left as they are.
 */
export function catalogueOf(stored: readonly Item[], keepDetails: boolean): Catalogue {
  const byCode = new Map<string, DraftItem>();
  const byName = new Map<string, Set<DraftItem>>();
  let lastNewId = 0;

  function index(item: DraftItem): void {
    for (const code of codesOf(item)) byCode.set(code, item);
    if (!item.isSample) byName.set(item.name, (byName.get(item.name) ?? new Set()).add(item));
  }
  for (const item of stored) index({ ...item, givenBy: {} });

  function match(values: ItemValues): DraftItem | undefined | Refusal {
    const codes = codesOf(values);
    if (codes.length === 0) {
      const named = [...(byName.get(values.name ?? '') ?? [])];
      return named.length > 1
        ? new Refusal('duplicate', `${named.length} items have this name. Add a SKU or a barcode.`)
        : named[0];
    }
    let item: DraftItem | undefined;
    for (const code of codes) {
      const holder = byCode.get(code);
      if (holder?.isSample) {
        return new Refusal(
          'duplicate',
          `The sample item ${holder.name} has the ${codeName(code)}. Remove the sample data first.`,
        );
      }
      if (item && holder && holder !== item) {
        return new Refusal('duplicate', `This row is ${item.name}, but the ${codeName(code)} belongs to ${holder.name}.`);
      }
      item ??= holder;
    }
    return item;
  }

  return {
    stepFor(values) {
      const item = match(values);
      if (item instanceof Refusal) return item;
      if (item) {
        const changes = keepDetails && item.id > 0 ? [] : changesTo(item, values);
        return changes instanceof Refusal ? changes : { item, creates: false, changes, namesake: false };
      }
      const { name } = values;
      if (name === undefined) return new Refusal('not-found', 'No item has this SKU or barcode, and a new item needs a name.');
      const draft = { ...ITEM_DEFAULTS, name, id: --lastNewId, isSample: false, givenBy: {} };
      return { item: draft, creates: true, changes: [], namesake: byName.has(name) };
    },
    take({ item, creates, changes }, values, line) {
      for (const field of ITEM_FIELDS) {
        if (values[field] === undefined) continue;
        if (creates || changes.some((change) => change.field === field)) Object.assign(item, { [field]: values[field] });
        item.givenBy[field] ??= line;
      }
      if (creates || changes.length > 0) index(item);
    },
  };
}
