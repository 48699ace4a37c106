import { valueOrFault } from '@/stock/refusal';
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
  /** The text that a scan put in `qty`. */
  scanned?: string | null;
}

/** No boxes yet, of the item's first pack. */
export function emptyBoxes(item: PackSizes): BoxDraft {
  const [pack] = sizedPacks(item);
  return { boxes: '', perBox: pack ? quantityText(pack.size, item) : '', loose: '' };
}

export function readQuantityDraft({ qty, boxes }: QuantityDraft, item: PackSizes, least: 0 | 1 = 1) {
  return boxes ? readBoxes(boxes, item, least) : readPackSum(qty, item, least);
}

/**
 * The draft as boxes. What the owner typed stays, as loose units. A scanned pack becomes the boxes that the owner is about to count,
 * and a scanned piece is one of their contents: as loose units, either would be added on top.
 */
export function asBoxes(draft: QuantityDraft, item: PackSizes): BoxDraft {
  const [total] = valueOrFault(readQuantityDraft(draft, item, 0));
  if (total === null) return { ...emptyBoxes(item), loose: draft.qty };
  if (draft.qty === draft.scanned) {
    const packs = sizedPacks(item);
    const pack = packs.find(({ size }) => size === total) ?? packs.find(({ size }) => total % size === 0);
    if (pack) return { boxes: String(total / pack.size), perBox: quantityText(pack.size, item), loose: '' };
    if (total === 1) return emptyBoxes(item);
  }
  return { ...emptyBoxes(item), loose: quantityText(total, item) };
}
