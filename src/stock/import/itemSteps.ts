import { foldText } from '@/shared/utils/text';

import { Refusal } from '../refusal';
import { gtinsOf, readingsOf } from '../rules/gtin';
import { checkPack, ITEM_DEFAULTS } from '../rules/itemDetails';
import { convertQuantity, isWeightOrVolume, sameUnit } from '../rules/units';
import type { Measure, Quantity } from '../types';
import { detailSteps, inField, isCaseWord, isSingleWord, stepsInOne } from './amounts';
import { sameSku } from './catalogue';
import type { DraftItem, ItemStep, ListedDetails } from './planned';
import { FIELD_NAMES, type ImportKind, type RowValues } from './types';

type Changes = Partial<ListedDetails>;

const SIZES = ['unitsPerBox', 'safetyStock'] as const;

export function stepOn(item: DraftItem, changes: Changes): ItemStep {
  const step: ItemStep = { item, creates: false, from: {}, to: {} };
  for (const [field, value] of Object.entries(changes) as [keyof Changes, unknown][]) {
    if (value === undefined || value === item[field]) continue;
    Object.assign(step.from, { [field]: item[field] });
    Object.assign(step.to, { [field]: value });
  }
  return step;
}

function sizesIn(values: RowValues, measure: Measure): Changes | Refusal {
  const sizes: Changes = {};
  for (const field of SIZES) {
    const steps = detailSteps(field, values, measure);
    if (steps instanceof Refusal) return steps;
    if (steps !== undefined) sizes[field] = steps;
  }
  return sizes;
}

/** The row's codes, without those that the item has already, in whichever place or letter case. */
function otherCodes({ sku, ean13, gtin14 }: RowValues, item: DraftItem): Changes {
  const isKnown = (gtin: string) => readingsOf(gtin).some((reading) => gtinsOf(item).includes(reading));
  return {
    sku: sku && !sameSku(sku, item.sku ?? '') ? sku : undefined,
    ean13: ean13 && !isKnown(`0${ean13}`) ? ean13 : undefined,
    gtin14: gtin14 && !isKnown(gtin14) ? gtin14 : undefined,
  };
}

/** Goods that come in cases are kept in single units. A list that describes its items says what they are kept in, be that a carton. */
function unitOfNewItem({ unit, fractional, unitsPerBox, safetyStock }: RowValues, kind: ImportKind): string {
  const describesItem = kind === 'items' || (kind === 'opening' && (unitsPerBox === undefined || safetyStock !== undefined));
  return unit && (describesItem || !isCaseWord(unit)) ? unit : fractional ? 'kg' : ITEM_DEFAULTS.unit;
}

/** `hasFractions` is whether the list has a fraction of this item, which makes a weight one with decimals. */
export function creation(id: number, values: RowValues, kind: ImportKind, hasFractions: boolean): ItemStep | Refusal {
  const { name, sku = null, ean13 = null, gtin14 = null, category = null } = values;
  if (name === undefined) {
    return new Refusal('not-found', 'No item has this SKU or barcode, and a new item needs a name.', { field: 'item' });
  }
  const unit = unitOfNewItem(values, kind);
  const measure = { unit, fractional: values.fractional ?? (hasFractions && isWeightOrVolume(unit)) };
  const sizes = sizesIn(values, measure);
  if (sizes instanceof Refusal) return sizes;
  const details = { ...ITEM_DEFAULTS, name, sku, ean13, gtin14, category, ...measure, ...sizes };
  return { item: { ...details, id, archived: false, isSample: false }, creates: true, from: {}, to: {} };
}

/** What a list of goods may do to an item: fill its blanks. A value that does not fit the item fills nothing. */
export function blanksFilled(item: DraftItem, values: RowValues): Changes {
  const inOtherPack = values.unit !== undefined && !isCaseWord(values.unit) && stepsInOne(values.unit, item) === null;
  const given: Changes = { ...otherCodes(values, item), category: values.category };
  for (const field of inOtherPack ? [] : SIZES) {
    const steps = detailSteps(field, values, item);
    if (typeof steps === 'number') given[field] = steps;
  }
  return Object.fromEntries(Object.entries(given).filter(([field]) => !item[field as keyof Changes]));
}

/** The change that makes an item remember how much one of a list's packs holds. */
export function packAdded(item: DraftItem, name: string, size: Quantity): Changes {
  if (isCaseWord(name)) return item.unitsPerBox === null ? { unitsPerBox: size } : {};
  const pack = checkPack({ name, size, gtin: null });
  const isKnown = item.packs.some((other) => other.size !== null && sameUnit(other.name, name));
  return pack instanceof Refusal || isKnown ? {} : { packs: [...item.packs, pack] };
}

/** The item's own sizes in another measure. */
function remeasured(item: DraftItem, measure: Measure): Changes | Refusal {
  const sizes = [item.safetyStock, item.unitsPerBox, ...item.packs.map((pack) => pack.size)].map((size) =>
    size === null ? null : convertQuantity(size, item, measure),
  );
  const refusal = sizes.find((size) => size instanceof Refusal);
  if (refusal) return inField('unit', refusal);
  const [safetyStock, unitsPerBox, ...packSizes] = sizes as (Quantity | null)[];
  const packs = item.packs.map((pack, index) => ({ ...pack, size: packSizes[index] ?? null }));
  return { ...measure, safetyStock: safetyStock ?? 0, unitsPerBox, packs: packs.length > 0 ? packs : item.packs };
}

function measureListed(item: DraftItem, { unit, fractional = item.fractional }: RowValues): Measure {
  const isSame = unit === undefined || sameUnit(unit, item.unit) || (isSingleWord(unit) && isSingleWord(item.unit));
  const becomesWeighed = unit === undefined && fractional && !item.fractional && !isWeightOrVolume(item.unit);
  return { unit: becomesWeighed ? 'kg' : isSame ? item.unit : unit, fractional };
}

/** What an item list does to an item: each filled cell replaces the stored value. */
export function detailsReplaced(item: DraftItem, values: RowValues, hasHistory: boolean): Changes | Refusal {
  const measure = measureListed(item, values);
  const changesMeasure = measure.unit !== item.unit || measure.fractional !== item.fractional;
  if (changesMeasure && hasHistory) {
    const field = values.unit !== undefined && measure.unit !== item.unit ? 'unit' : 'fractional';
    const kept = `${item.fractional ? '' : 'whole '}${item.unit}`;
    return inField(field, new Refusal('has-stock', `${item.name} has history in ${kept}. Change that on the item itself.`));
  }
  const own = changesMeasure ? remeasured(item, measure) : {};
  if (own instanceof Refusal) return own;
  const sizes = sizesIn(values, measure);
  if (sizes instanceof Refusal) return sizes;
  // Capitals and accents are the list's habit more often than a new name.
  const name = values.name && foldText(values.name) !== foldText(item.name) ? values.name : undefined;
  return { name, ...otherCodes(values, item), category: values.category, ...own, ...sizes };
}

/** Holds an item list to one value for each detail of an item. */
export function contradictionCheck(): (step: ItemStep, line: number, values: RowValues) => Refusal | null {
  const givenBy = new Map<string, number>();
  return ({ item, to }, line, values) => {
    const fields = Object.keys(values) as (keyof RowValues)[];
    const twice = fields.find((field) => field in to && givenBy.has(`${item.id} ${field}`));
    if (twice) {
      const message = `${FIELD_NAMES[twice]}: Row ${givenBy.get(`${item.id} ${twice}`)} is the same item, and gives another value.`;
      return new Refusal('duplicate', message, { field: twice });
    }
    for (const field of fields) if (values[field] !== undefined) givenBy.set(`${item.id} ${field}`, line);
    return null;
  };
}
