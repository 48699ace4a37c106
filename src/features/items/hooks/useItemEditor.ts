import { router } from 'expo-router';
import { useState } from 'react';

import { useLedger } from '@/providers/LedgerProvider';
import { confirm } from '@/shared/components/dialog';
import { toast } from '@/shared/components/toast';
import { useAction } from '@/shared/hooks/useAction';
import { useLeaveGuard } from '@/shared/hooks/useLeaveGuard';
import { useParams } from '@/shared/hooks/useParams';
import { goBack } from '@/shared/utils/navigation';
import { archiveItem } from '@/stock/commands/items';
import { accepted, Refusal } from '@/stock/refusal';
import { scannedQuantity, type CodeContents } from '@/stock/rules/packs';
import { formatAmount } from '@/stock/rules/quantity';
import { sameUnit } from '@/stock/rules/units';
import type { Item, Measure } from '@/stock/types';

import { readArchiveRefusal, readBlankLot, readMeasureChange } from '../data/itemEdit.repository';
import { withFormKept, type ItemDraft } from '../keptForm';
import { measureQuestion } from '../measureQuestion';
import { saveItem, type PhotoDraft } from '../saveItem';
import {
  amountText,
  formOfItem,
  measureOfForm,
  newItemDetails,
  readItemForm,
  type AmountDraft,
  type FormDetails,
  type ItemErrors,
  type ItemForm,
} from '../validation';

const MEASURE_FIELDS = ['unit', 'fractional', 'unitsPerBox', 'safetyStock', 'packs'];

/** The quantity of the scan that led to a new item. A product barcode alone gives none, since the first receipt is seldom of one. */
function scannedFor(details: FormDetails, gtin?: string, contents?: string): number | undefined {
  if (gtin === undefined || contents === undefined) return undefined;
  const code = { gtin, ...(JSON.parse(contents) as CodeContents) };
  const qty = scannedQuantity(details, code);
  return qty === null || qty === 1 ? undefined : qty;
}

/** The state and the two actions of Item edit. `item` is null for a new one. */
export function useItemEditor(item: Item | null) {
  const ledger = useLedger();
  // A scanned code brings its barcode for this form, and its lot, date and contents for the receipt that follows.
  const { draft: kept, ...params } = useParams<'id' | 'gtin' | 'contents' | 'lotNo' | 'expiry' | 'source' | 'draft'>();
  // The form's untouched amounts are in the measure that the item had when it opened, also once it is saved.
  const [stored] = useState(() => item ?? newItemDetails(params.gtin));
  const [initial] = useState<ItemDraft>({ form: formOfItem(stored), photo: { stored: stored.photo, pendingUri: null } });
  const [draft, setDraft] = useState(() => (kept ? (JSON.parse(kept) as ItemDraft) : initial));
  const [errors, setErrors] = useState<ItemErrors>({});
  const [saved, setSaved] = useState(false);
  const release = useLeaveGuard(JSON.stringify(draft) !== JSON.stringify(initial));
  const measure = measureOfForm(draft.form, stored);

  function markField(error: unknown): never {
    if (error instanceof Refusal && error.details.field) setErrors({ [error.details.field]: error.message });
    throw error;
  }

  /** Turning lot tracking on leaves the blank lot as it is, and offers to name it. Gives the lot if the user agrees. */
  async function blankLotToName({ id }: Item) {
    if (stored.lotTracking || !draft.form.lotTracking) return null;
    const lot = await ledger.database.read((sql) => readBlankLot(sql, id));
    if (!lot?.qty) return null;
    const message = `The ${formatAmount(lot.qty, measure)} in stock have no lot number or expiry. They can be shipped as they are.`;
    const question = { title: 'Lot tracking is on', message, action: 'Give them a number and date', cancel: 'Not now' };
    return (await confirm(question)) ? lot : null;
  }

  async function unitIsAgreed(to: Measure): Promise<boolean> {
    if (!item || sameUnit(item.unit, to.unit)) return true;
    const change = accepted(await ledger.database.read((sql) => readMeasureChange(sql, item, to)));
    return !change.hasHistory || confirm(measureQuestion(item, to, change));
  }

  const remove = useAction(async (doomed: Item) => {
    accepted(await ledger.database.read((sql) => readArchiveRefusal(sql, doomed)));
    const message = 'It leaves your lists and keeps its history. You can bring it back from Items, under Archived.';
    if (!(await confirm({ title: `Delete ${doomed.name}?`, message, action: 'Delete and archive', danger: true }))) return;
    await archiveItem(ledger, doomed.id);
    release();
    toast(`${doomed.name} was archived.`);
    router.dismissTo('/items');
  });

  const save = useAction(async () => {
    remove.clear();
    const reading = readItemForm(draft.form, stored);
    setErrors('errors' in reading ? reading.errors : {});
    if ('errors' in reading) throw new Error(Object.values(reading.errors)[0]);
    const { details } = reading;
    if (!(await unitIsAgreed(details).catch(markField))) return;
    const itemId = await saveItem(ledger, item, details, draft.photo).catch(markField);
    setSaved(true);
    release();
    if (!item) {
      const { gtin, contents, lotNo, expiry, source } = params;
      const qty = scannedFor(details, gtin, contents);
      return router.dismissTo({ pathname: '/receive', params: { itemId, lotNo, expiry, qty, source } });
    }
    const lot = await blankLotToName(item);
    if (lot) router.replace({ pathname: '/lot/correct', params: { id: lot.id } });
    else goBack();
  });

  function change(changes: Partial<ItemForm>) {
    setDraft((current) => ({ ...current, form: { ...current.form, ...changes } }));
    // Whether a unit or an amount fits depends on the measure.
    const mended = 'unit' in changes || 'fractional' in changes ? MEASURE_FIELDS : Object.keys(changes);
    setErrors((current) => Object.fromEntries(Object.entries(current).filter(([field]) => !mended.includes(field))));
    save.clear();
    remove.clear();
  }

  return {
    ...draft,
    measure,
    errors,
    failure: remove.error ?? save.error,
    saved,
    save,
    remove,
    change,
    textOf: (amount: AmountDraft) => amountText(amount, stored, measure),
    changePhoto: (photo: PhotoDraft) => setDraft((current) => ({ ...current, photo })),
    keepingForm: (pick: () => Promise<string | null>) => withFormKept(ledger, { params, draft }, pick),
  };
}
