import { changeSettings, type Settings } from '@/database/stores/settings';
import { attempt } from '@/shared/components/dialog';
import { regionDateOrder, type DateOrder } from '@/shared/utils/region';
import { moneyFormat, type MoneyFormat } from '@/stock/rules/money';

import { useSettings } from './CalendarProvider';
import { useLedger } from './LedgerProvider';

/** Shows money in the currency chosen in Settings. */
export function useMoney(): MoneyFormat {
  return moneyFormat(useSettings().currency);
}

const PHONE_DATE_ORDER = regionDateOrder();

/** The order in which a typed date is read. */
export const useDateOrder = (): DateOrder => useSettings().dateOrder ?? PHONE_DATE_ORDER;

/** Stores a change of settings. It throws where that fails, so that a form can stay open with what was typed. */
export function useStoreSettings() {
  const { database } = useLedger();
  return (changes: Partial<Settings>) => changeSettings(database, changes);
}

/** For a switch or a chip: stores a change of settings, and says so where that fails. */
export function useChangeSettings() {
  const store = useStoreSettings();
  return (changes: Partial<Settings>) => attempt('The setting was not saved', () => store(changes));
}
