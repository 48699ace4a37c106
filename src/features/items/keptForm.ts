import type { SqlLedger } from '@/database/repository';
import { pickerMayEndApp, takePendingPhoto } from '@/services/photos/pickPhoto';
import { keepItemForm, takeItemForm } from '@/stock/commands/keptItemForm';

import type { PhotoDraft } from './saveItem';
import type { ItemForm } from './validation';

export interface ItemDraft {
  form: ItemForm;
  photo: PhotoDraft;
}

/** Item edit with what it was opened with, and what was typed into it. */
export interface KeptForm {
  params: Record<string, string | undefined>;
  draft: ItemDraft;
}

/** Android may end the app while its camera is in front, so the form is stored for as long as `pick` takes. */
export async function withFormKept<T>(ledger: SqlLedger, kept: KeptForm, pick: () => Promise<T>): Promise<T> {
  if (!pickerMayEndApp()) return pick();
  await keepItemForm(ledger, JSON.stringify(kept));
  try {
    return await pick();
  } finally {
    await takeItemForm(ledger);
  }
}

/** The form that was open when the app was ended, with the photo that was taken meanwhile. It is given once. */
export async function takeKeptForm(ledger: SqlLedger): Promise<KeptForm | null> {
  const stored = pickerMayEndApp() ? await takeItemForm(ledger) : null;
  if (stored === null) return null;
  const { params, draft } = JSON.parse(stored) as KeptForm;
  // The typed text is worth having even where the picture is lost.
  const pendingUri = await takePendingPhoto().catch(() => null);
  return { params, draft: pendingUri ? { ...draft, photo: { stored: null, pendingUri } } : draft };
}
