import type { Quantity } from './types';

declare module './types' {
  /** A way in which an item is packed or marked. It has a size, a barcode, or both. */
  export interface Pack {
    name: string;
    size: Quantity | null;
    gtin: string | null;
  }

  export interface ItemDetails {
    packs: Pack[];
    category: string | null;
  }
}
