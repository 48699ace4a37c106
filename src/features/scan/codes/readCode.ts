import { MAX_CODE_LENGTH } from '@/config/scan';
import { readLotCode, type LotCodeReading } from '@/features/labels/lotCode';
import type { ScannedCode } from '@/services/scanner/types';
import type { Day } from '@/shared/utils/day';
import { Refusal } from '@/stock/refusal';
import { readGtin } from '@/stock/rules/gtin';
import { NO_CONTENTS } from '@/stock/rules/packs';

import { readGs1, type GoodsCode } from './gs1';
import { fieldsOfLink, fieldsOfPrint, fieldsOfSymbol, GS, isPrintedForm, malformed, type Gs1Field } from './gs1Fields';
import { fieldsOfTyped } from './typedFields';

/** A `product` code is a bare GTIN; a `gs1` code has fields. */
export type GoodsReading = GoodsCode & { kind: 'product' | 'gs1' };
type CodeReading = GoodsReading | ({ kind: 'label' } & LotCodeReading);

const PRODUCT_TYPES = ['ean13', 'ean8', 'upc_a', 'upc_e', 'itf14'];
/** How a scanner may announce GS1-128, GS1 DataMatrix and GS1 QR. */
const GS1_MARK = /^\](C1|d2|Q3)/;
/** An SSCC, a GTIN or an expiry. Text that starts with one was meant as GS1, so its fault is worth naming. */
const GS1_START = /^(00\d{18}|0[12]\d{14}|1[57]\d{6})/;

const foreign = () => malformed('It is not a product barcode, a GS1 code or a lot label.');

function asGs1(fields: Gs1Field[] | Refusal, today: Day): GoodsReading | Refusal {
  const goods = fields instanceof Refusal ? fields : readGs1(fields, today);
  return goods instanceof Refusal ? goods : { kind: 'gs1', ...goods };
}

function asProduct({ type, text }: ScannedCode): GoodsReading | Refusal {
  const gtin = readGtin(text, type === 'ean8' || type === 'upc_e' ? type : undefined);
  return gtin instanceof Refusal ? gtin : { kind: 'product', gtin, lotNo: null, expiry: null, ...NO_CONTENTS };
}

/** iOS and browsers do not say whether a symbol is GS1, and any number that starts with 10 would pass for a lot. So a lot alone is taken only `forItem`. */
function readUnmarked({ type, text }: ScannedCode, today: Day, forItem: boolean, isKnownLot: boolean): GoodsReading | Refusal {
  const product = asProduct({ type, text });
  const hasGtinLength = !(product instanceof Refusal && product.code === 'malformed');
  if (type === 'typed' && hasGtinLength) return product;
  const gs1 = asGs1(type === 'typed' ? fieldsOfTyped(text, today, isKnownLot) : fieldsOfSymbol(text), today);
  if (!(gs1 instanceof Refusal) && (gs1.gtin ?? gs1.expiry) !== null) return gs1;
  if (!(product instanceof Refusal)) return product;
  if (GS1_START.test(text) || (forItem && !(gs1 instanceof Refusal))) return gs1;
  return type === 'typed' && /^\d+$/.test(text) ? product : foreign();
}

/**
 * What a code says, before any of it is looked up. Any text gives a reading or a refusal. `forItem` is set in a form that is open on
 * an item. With `isKnownLot`, a lot that was typed without brackets is not suspected of holding another field.
 */
export function readCode(code: ScannedCode, today: Day, forItem = false, isKnownLot = false): CodeReading | Refusal {
  if (code.text.length > MAX_CODE_LENGTH) return foreign();
  const text = (code.type === 'typed' ? code.text.normalize('NFKC') : code.text).trim();
  if (PRODUCT_TYPES.includes(code.type)) return asProduct({ type: code.type, text });
  const label = readLotCode(text);
  if (label) return { kind: 'label', ...label };
  const link = fieldsOfLink(text);
  if (link) return asGs1(link, today);
  const body = text.replace(GS1_MARK, '');
  if (isPrintedForm(body)) return asGs1(fieldsOfPrint(body), today);
  if (body !== text || text.includes(GS)) return asGs1(fieldsOfSymbol(body), today);
  return readUnmarked({ type: code.type, text }, today, forItem, isKnownLot);
}
