import type { SqlLedger } from '@/database/repository';
import { photoFolder } from '@/services/photos/folder';
import { addItem, editItem } from '@/stock/commands/items';
import type { Item, ItemDetails } from '@/stock/types';

/** The item's photo as it stands in the form: the stored one or none, and a picture that is to replace it. */
export interface PhotoDraft {
  stored: string | null;
  pendingUri: string | null;
}

/**
 * Adds or edits an item, and gives its id. The photo is in the folder before any item names it; a file that is left
 * without an item is swept away at the next start.
 */
export async function saveItem(
  ledger: SqlLedger,
  item: Item | null,
  details: Omit<ItemDetails, 'photo'>,
  draft: PhotoDraft,
): Promise<number> {
  let photo = draft.stored;
  if (draft.pendingUri) {
    // The backup format knows one ending. Every reader goes by the bytes, which may be a PNG's.
    photo = `${ledger.newId()}.jpg`;
    await photoFolder.copyIn(photo, draft.pendingUri);
  }
  if (!item) return addItem(ledger, { ...details, photo });
  await editItem(ledger, item.id, { ...details, photo });
  return item.id;
}
