import { Refusal } from '@/stock/refusal';
import { isRetail, printedBarcode } from '@/stock/rules/gtin';
import { checkPack, ITEM_DEFAULTS, ITEM_RULES } from '@/stock/rules/itemDetails';
import { quantityText, readQuantity } from '@/stock/rules/quantity';
import { convertQuantity, usualMeasure } from '@/stock/rules/units';
import type { ItemDetails, Measure, Pack, Quantity } from '@/stock/types';

/** Text once it is typed. Until then it is the item's stored steps, which follow a change of unit. */
export type AmountDraft = string | Quantity | null;

export interface PackDraft {
  name: string;
  size: AmountDraft;
  gtin: string;
}

export type TextField = 'name' | 'sku' | 'ean13' | 'gtin14' | 'unit' | 'category' | 'note';
export type AmountField = 'unitsPerBox' | 'safetyStock';

export interface ItemForm extends Record<TextField, string>, Record<AmountField, AmountDraft> {
  /** Null until the switch is touched: it then follows the unit. */
  fractional: boolean | null;
  lotTracking: boolean;
  packs: PackDraft[];
}

export type ItemErrors = Partial<Record<keyof ItemDetails, string>>;
export type FormDetails = Omit<ItemDetails, 'photo'>;

/** What a new item starts from. `gtin` is a scanned barcode. */
export function newItemDetails(gtin?: string): ItemDetails {
  const barcode = gtin && (isRetail(gtin) ? { ean13: gtin.slice(1) } : { gtin14: gtin });
  return { ...ITEM_DEFAULTS, name: '', unit: '', ...barcode };
}

const shown = (barcode: string | null) => (barcode === null ? '' : printedBarcode(barcode));

export function formOfItem(item: ItemDetails): ItemForm {
  return {
    name: item.name,
    sku: item.sku ?? '',
    ean13: shown(item.ean13),
    gtin14: shown(item.gtin14),
    unit: item.unit,
    category: item.category ?? '',
    note: item.note ?? '',
    unitsPerBox: item.unitsPerBox,
    safetyStock: item.safetyStock || null,
    fractional: null,
    lotTracking: item.lotTracking,
    packs: item.packs.map((pack) => ({ ...pack, gtin: shown(pack.gtin) })),
  };
}

export function measureOfForm(form: ItemForm, stored: Measure): Measure {
  const unit = form.unit.trim() || ITEM_DEFAULTS.unit;
  return { unit, fractional: form.fractional ?? usualMeasure(stored, unit).fractional };
}

/** What an amount's field shows. One that does not fit the new measure stays as it was, and is refused at Save. */
export function amountText(amount: AmountDraft, stored: Measure, measure: Measure): string {
  if (typeof amount !== 'number') return amount ?? '';
  const converted = convertQuantity(amount, stored, measure);
  return converted instanceof Refusal ? quantityText(amount, stored) : quantityText(converted, measure);
}

/** The form as it would be stored, or else the fault in each field that has one. */
export function readItemForm(form: ItemForm, stored: ItemDetails): { details: FormDetails } | { errors: ItemErrors } {
  const measure = measureOfForm(form, stored);
  const amount = (draft: AmountDraft, least: 0 | 1) =>
    typeof draft === 'number' ? convertQuantity(draft, stored, measure) : readQuantity(draft ?? '', measure, least);
  // Eight digits that the item already has stay its EAN-8, though they could also be read as a UPC-E.
  const barcodes = [stored.ean13, stored.gtin14, ...stored.packs.map((pack) => pack.gtin)];
  const barcode = (typed: string) => barcodes.find((own) => own !== null && shown(own) === typed.trim()) ?? typed;
  const packs = form.packs
    .filter(({ name, size, gtin }) => `${name}${size ?? ''}${gtin}`.trim() !== '')
    .map((pack): Pack | Refusal => {
      const size = amount(pack.size, 1);
      return size instanceof Refusal ? size : checkPack({ name: pack.name, size, gtin: barcode(pack.gtin) });
    });
  const readings = {
    name: ITEM_RULES.name(form.name),
    sku: ITEM_RULES.sku(form.sku),
    ean13: ITEM_RULES.ean13(barcode(form.ean13)),
    gtin14: ITEM_RULES.gtin14(barcode(form.gtin14)),
    unit: ITEM_RULES.unit(form.unit),
    unitsPerBox: amount(form.unitsPerBox, 1),
    safetyStock: amount(form.safetyStock, 0) ?? 0,
    category: ITEM_RULES.category(form.category),
    packs: packs.find((pack) => pack instanceof Refusal) ?? packs,
    note: ITEM_RULES.note(form.note),
    fractional: measure.fractional,
    lotTracking: form.lotTracking,
  };
  const faults = Object.entries(readings).flatMap(([field, reading]) =>
    reading instanceof Refusal ? [[field, reading.message]] : [],
  );
  return faults.length > 0 ? { errors: Object.fromEntries(faults) } : { details: readings as FormDetails };
}
