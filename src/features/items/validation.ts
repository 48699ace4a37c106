import { Refusal } from '@/stock/refusal';
import { ITEM_RULES } from '@/stock/rules/itemDetails';
import { readQuantity, WHOLE } from '@/stock/rules/quantity';
import type { ItemDetails } from '@/stock/types';

export type TypedField = Exclude<keyof ItemDetails, 'fractional' | 'lotTracking' | 'photo' | 'packs' | 'category'>;
export type ItemForm = Record<TypedField, string>;
export type ItemErrors = Partial<Record<keyof ItemDetails, string>>;

export function formOfItem(item: Partial<ItemDetails>): ItemForm {
  return {
    name: item.name ?? '',
    sku: item.sku ?? '',
    ean13: item.ean13 ?? '',
    gtin14: item.gtin14 ?? '',
    unit: item.unit ?? '',
    unitsPerBox: String(item.unitsPerBox ?? ''),
    safetyStock: String(item.safetyStock || ''),
    note: item.note ?? '',
  };
}

/** The typed fields as they would be stored, or else the fault in each one that has any. */
export function readItemForm(form: ItemForm): { details: Pick<ItemDetails, TypedField> } | { errors: ItemErrors } {
  const readings = {
    name: ITEM_RULES.name(form.name),
    sku: ITEM_RULES.sku(form.sku),
    ean13: ITEM_RULES.ean13(form.ean13),
    gtin14: ITEM_RULES.gtin14(form.gtin14),
    unit: ITEM_RULES.unit(form.unit),
    unitsPerBox: readQuantity(form.unitsPerBox, WHOLE),
    safetyStock: readQuantity(form.safetyStock, WHOLE, 0) ?? 0,
    note: ITEM_RULES.note(form.note),
  };
  const faults = Object.entries(readings).flatMap(([field, reading]) =>
    reading instanceof Refusal ? [[field, reading.message]] : [],
  );
  return faults.length > 0 ? { errors: Object.fromEntries(faults) } : { details: readings as Pick<ItemDetails, TypedField> };
}
