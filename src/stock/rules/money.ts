import { Refusal } from '../refusal';
import { costDecimalsOf } from './quantity';
import { inCurrency, type Money } from './value';

export interface MoneyFormat {
  /** A value or a total: "€23.50", "₩1,200", or "23.50" where no currency is chosen. */
  amount(money: Money): string;
  /** A cost per unit, with as many decimals as it has: "€0.0125". */
  cost(unitCost: number): string;
}

/** Reads a typed currency code; blank is none. */
export function readCurrency(typed: string): string | null | Refusal {
  const code = typed.normalize('NFKC').trim().toUpperCase();
  if (code === '') return null;
  return /^[A-Z]{3}$/.test(code) ? code : new Refusal('invalid-input', 'Type the currency’s three letters, such as CHF.');
}

function makeFormat(currency: string | null): MoneyFormat {
  const style = currency === null ? { minimumFractionDigits: 2 } : ({ style: 'currency', currency } as const);
  const amounts = new Intl.NumberFormat('en-US', style);
  const costs = new Intl.NumberFormat('en-US', { ...style, maximumFractionDigits: costDecimalsOf('g') });
  const decimals = amounts.resolvedOptions().minimumFractionDigits;
  return {
    amount: (money) => amounts.format(inCurrency(money, decimals)).replace('-', '−'),
    cost: (unitCost) => costs.format(unitCost),
  };
}

// Hermes makes an Intl formatter slowly, and every row of a list asks for one.
const formats = new Map<string | null, MoneyFormat>();

/** How money shows in a currency, given by its ISO code. */
export function moneyFormat(currency: string | null): MoneyFormat {
  const format = formats.get(currency) ?? makeFormat(currency);
  formats.set(currency, format);
  return format;
}
