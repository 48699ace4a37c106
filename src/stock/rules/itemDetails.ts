import { MAX_CATEGORY_LENGTH, MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_SKU_LENGTH, MAX_UNIT_LENGTH } from '@/config/limits';
import { cleanLine, cleanText } from '@/shared/utils/text';

import { Refusal } from '../refusal';
import type { ItemDetails, Pack } from '../types';
import { gtinsOf, printedBarcode, readEan13, readGtin } from './gtin';
import { checkQuantity } from './quantity';

export const ITEM_DEFAULTS: Omit<ItemDetails, 'name'> = {
  sku: null,
  ean13: null,
  gtin14: null,
  unit: 'ea',
  fractional: false,
  unitsPerBox: null,
  packs: [],
  category: null,
  safetyStock: 0,
  lotTracking: true,
  photo: null,
  note: null,
};

function within(text: string, most: number, what: string): string | null | Refusal {
  return [...text].length > most
    ? new Refusal('invalid-input', `The ${what} can have at most ${most} characters.`)
    : text || null;
}

/** A movement's memo as it is stored; blank is null. */
export function checkMemo(memo: string | null | undefined): string | null | Refusal {
  return within(cleanText(memo ?? ''), MAX_NOTE_LENGTH, 'memo');
}

export function checkPack({ name, size, gtin }: Pack): Pack | Refusal {
  const checkedName = within(cleanLine(name), MAX_UNIT_LENGTH, 'name of a pack') ?? '';
  const checkedSize = size === null ? null : checkQuantity(size);
  const checkedGtin = gtin?.trim() ? readGtin(gtin) : null;
  if (checkedName instanceof Refusal) return checkedName;
  if (checkedSize instanceof Refusal) return checkedSize;
  if (checkedGtin instanceof Refusal) return checkedGtin;
  return checkedSize === null && checkedGtin === null
    ? new Refusal('invalid-input', 'A pack needs a size or a barcode.')
    : { name: checkedName, size: checkedSize, gtin: checkedGtin };
}

function checkPacks(packs: readonly Pack[]): Pack[] | Refusal {
  const checked = packs.map(checkPack);
  return checked.find((pack) => pack instanceof Refusal) ?? (checked as Pack[]);
}

type FieldRules = { [Field in keyof ItemDetails]: (value: ItemDetails[Field]) => ItemDetails[Field] | Refusal };

/** Each field's rule, declared once for the form, the importer and the command. A rule gives the value as it is stored. */
export const ITEM_RULES: FieldRules = {
  name: (name) => within(cleanLine(name), MAX_NAME_LENGTH, 'name') ?? new Refusal('invalid-input', 'The item needs a name.'),
  sku: (sku) => within(cleanLine(sku ?? ''), MAX_SKU_LENGTH, 'SKU'),
  ean13: (code) => (code?.trim() ? readEan13(code) : null),
  gtin14: (code) => (code?.trim() ? readGtin(code) : null),
  unit: (unit) => within(cleanLine(unit), MAX_UNIT_LENGTH, 'unit') ?? ITEM_DEFAULTS.unit,
  unitsPerBox: (units) => (units === null ? null : checkQuantity(units)),
  packs: checkPacks,
  category: (category) => within(cleanLine(category ?? ''), MAX_CATEGORY_LENGTH, 'category'),
  safetyStock: (qty) => checkQuantity(qty, 0),
  fractional: (on) => on,
  lotTracking: (on) => on,
  photo: (photo) => photo,
  note: (note) => within(cleanText(note ?? ''), MAX_NOTE_LENGTH, 'note'),
};

export function checkItemDetails(details: ItemDetails): ItemDetails | Refusal {
  const checked = { ...details };
  const check = <Field extends keyof ItemDetails>(field: Field): Refusal | undefined => {
    const value = ITEM_RULES[field](details[field]);
    if (value instanceof Refusal) return new Refusal(value.code, value.message, { field });
    checked[field] = value;
  };
  for (const field of Object.keys(ITEM_RULES) as (keyof ItemDetails)[]) {
    const refusal = check(field);
    if (refusal) return refusal;
  }
  const gtins = gtinsOf(checked);
  const twice = checked.packs.find(({ gtin }) => gtin && gtins.indexOf(gtin) !== gtins.lastIndexOf(gtin))?.gtin;
  return twice ? new Refusal('duplicate', `The barcode ${printedBarcode(twice)} is listed twice.`, { field: 'packs' }) : checked;
}

export const sameDetails = (one: ItemDetails, other: ItemDetails): boolean =>
  (Object.keys(ITEM_RULES) as (keyof ItemDetails)[]).every(
    (field) => JSON.stringify(one[field]) === JSON.stringify(other[field]),
  );
