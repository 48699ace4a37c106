import { readPackSum, sizedPacks, type PackSizes } from '@/stock/rules/packs';
import { quantityText, readBoxes } from '@/stock/rules/quantity';

/** What `readBoxes` turns into a quantity. */
export interface BoxDraft {
  boxes: string;
  perBox: string;
  loose: string;
}

/** A quantity as it stands in a form. */
export interface QuantityDraft {
  /** A number, or a sum such as "2 cases + 3". */
  qty: string;
  /** Set while the quantity is worked out from boxes. */
  boxes: BoxDraft | null;
}

/** No boxes yet, of the item's first pack. */
export function emptyBoxes(item: PackSizes): BoxDraft {
  const [pack] = sizedPacks(item);
  return { boxes: '', perBox: pack ? quantityText(pack.size, item) : '', loose: '' };
}

export function readQuantityDraft({ qty, boxes }: QuantityDraft, item: PackSizes, least: 0 | 1 = 1) {
  return boxes ? readBoxes(boxes, item, least) : readPackSum(qty, item, least);
}
