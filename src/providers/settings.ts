import { changeSettings, type Settings } from '@/database/stores/settings';
import { attempt } from '@/shared/components/dialog';
import { moneyFormat, type MoneyFormat } from '@/stock/rules/money';

import { useSettings } from './CalendarProvider';
import { useLedger } from './LedgerProvider';

/** Shows money in the currency chosen in Settings. */
export function useMoney(): MoneyFormat {
  return moneyFormat(useSettings().currency);
}

/** Stores a change of settings, and says so where that fails. */
export function useChangeSettings() {
  const { database } = useLedger();
  return (changes: Partial<Settings>) => attempt('The setting was not saved', () => changeSettings(database, changes));
}
