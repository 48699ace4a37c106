import type { MoneyFormat } from '@/stock/rules/money';
import type { Valued } from '@/stock/rules/valueHistory';

/** An amount, or a dash where nothing in it has a cost: an unknown value is not zero. */
export const valueWords = (money: MoneyFormat, { value, costed, uncosted }: Valued): string =>
  costed === 0 && uncosted > 0 ? '—' : money.amount(value);
