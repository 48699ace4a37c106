import type { Item, ItemDetails } from '../types';

export interface NewItem extends ItemDetails {
  uuid: string;
  isSample: boolean;
}

export interface ItemStore {
  byId(id: number): Promise<Item | null>;
  byIds(ids: readonly number[]): Promise<Item[]>;
  /** Those of `ids` that are archived or have lot tracking off. */
  restricted(ids: readonly number[]): Promise<Item[]>;
  /** Active items that have one of these SKUs, or one of these GTINs as any barcode. */
  activeByCodes(skus: readonly string[], gtins: readonly string[]): Promise<Item[]>;
  /** The categories of active items, apart from one item's. */
  categories(exceptId: number | null): Promise<string[]>;
  /** Gives the new ids, in the order of `items`. */
  add(items: readonly NewItem[], at: string): Promise<number[]>;
  update(items: readonly (ItemDetails & { id: number })[], at: string): Promise<void>;
  setArchived(id: number, archived: boolean, at: string): Promise<void>;
}
