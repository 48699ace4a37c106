import { router } from 'expo-router';
import { useState } from 'react';

import { lotStore } from '@/database/stores/lots';
import { readHistoryPage } from '@/features/history/data/history.repository';
import { useLedger } from '@/providers/LedgerProvider';
import { confirm } from '@/shared/components/dialog';
import { toast } from '@/shared/components/toast';
import { useAction } from '@/shared/hooks/useAction';
import { useLeaveGuard } from '@/shared/hooks/useLeaveGuard';
import { useParams } from '@/shared/hooks/useParams';
import { goBack } from '@/shared/utils/navigation';
import { formatNumber } from '@/shared/utils/numbers';
import { archiveItem } from '@/stock/commands/items';
import { Refusal } from '@/stock/refusal';
import { isRetail } from '@/stock/rules/gtin';
import { BLANK_LOT } from '@/stock/rules/lotIdentity';
import type { Item } from '@/stock/types';

import { saveItem, type PhotoDraft } from '../saveItem';
import { formOfItem, readItemForm, type ItemErrors, type TypedField } from '../validation';

/** The state and the two actions of Item edit. `item` is null for a new one. */
export function useItemEditor(item: Item | null) {
  const ledger = useLedger();
  // A scanned code brings its barcode for this form, and its lot and date for the receipt that follows.
  const { gtin, lotNo, expiry, source } = useParams<'gtin' | 'lotNo' | 'expiry' | 'source'>();
  const [initial] = useState(() => ({
    typed: formOfItem(item ?? (gtin && isRetail(gtin) ? { ean13: gtin.slice(1) } : { gtin14: gtin })),
    lotTracking: item?.lotTracking ?? true,
    photo: { stored: item?.photo ?? null, pendingUri: null } as PhotoDraft,
  }));
  const [draft, setDraft] = useState(initial);
  const [errors, setErrors] = useState<ItemErrors>({});
  const release = useLeaveGuard(JSON.stringify(draft) !== JSON.stringify(initial));

  function markField(error: unknown): never {
    if (error instanceof Refusal && error.details.field) setErrors({ [error.details.field]: error.message });
    throw error;
  }

  /** Turning lot tracking on leaves the blank lot as it is, and offers to name it. Gives the lot if the user agrees. */
  async function blankLotToName({ id, unit, lotTracking }: Item) {
    if (lotTracking || !draft.lotTracking) return null;
    const [lot] = await ledger.database.read((sql) => lotStore(sql).byIdentities([{ itemId: id, ...BLANK_LOT }]));
    if (!lot?.qty) return null;
    const message = `The ${formatNumber(lot.qty)} ${unit} in stock have no lot number or expiry. They can be shipped as they are.`;
    return (await confirm({ title: 'Lot tracking is on', message, action: 'Give them a number and date', cancel: 'Not now' }))
      ? lot
      : null;
  }

  /** A new unit relabels every figure of an item that has any. */
  async function unitMayBe(unit: string): Promise<boolean> {
    if (!item || item.unit === unit) return true;
    const history = await ledger.database.read((sql) => readHistoryPage(sql, { of: 'item', id: item.id }, null));
    const stock = formatNumber(item.onHand);
    const message = `Quantities are not converted: ${stock} ${item.unit} becomes ${stock} ${unit}, and so does the history.`;
    return history.length === 0 || confirm({ title: 'Change the unit?', message, action: 'Change it' });
  }

  const save = useAction(async () => {
    const reading = readItemForm(draft.typed);
    setErrors('errors' in reading ? reading.errors : {});
    if ('errors' in reading) throw new Error(Object.values(reading.errors)[0]);
    if (!(await unitMayBe(reading.details.unit))) return;
    const itemId = await saveItem(
      ledger,
      item,
      {
        ...reading.details,
        fractional: false,
        packs: item?.packs ?? [],
        category: item?.category ?? null,
        lotTracking: draft.lotTracking,
      },
      draft.photo,
    ).catch(markField);
    release();
    if (!item) return router.dismissTo({ pathname: '/receive', params: { itemId, lotNo, expiry, source } });
    const lot = await blankLotToName(item);
    if (lot) router.replace({ pathname: '/lot/correct', params: { id: lot.id } });
    else goBack();
  });

  const remove = useAction(async ({ id, name, onHand }: Item) => {
    const message = 'It leaves your lists and keeps its history. You can bring it back from Items, under Archived.';
    // With stock left there is nothing to confirm: the command says why it refuses.
    if (onHand === 0 && !(await confirm({ title: `Delete ${name}?`, message, action: 'Delete and archive', danger: true })))
      return;
    await archiveItem(ledger, id);
    release();
    toast(`${name} was archived.`);
    router.dismissTo('/items');
  });

  return {
    draft,
    errors,
    save,
    remove,
    change: (changes: Partial<typeof draft>) => setDraft((current) => ({ ...current, ...changes })),
    type(field: TypedField, text: string) {
      setDraft((current) => ({ ...current, typed: { ...current.typed, [field]: text } }));
      setErrors({ ...errors, [field]: undefined });
    },
  };
}
