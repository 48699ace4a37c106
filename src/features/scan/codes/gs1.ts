import { calendarDay, lastDayOfMonth, type Day } from '@/shared/utils/day';
import { Refusal } from '@/stock/refusal';
import { checkExpiry } from '@/stock/rules/expiry';
import { readGtin } from '@/stock/rules/gtin';
import type { CodeContents } from '@/stock/rules/packs';

import { checkField, malformed, type Gs1Field } from './gs1Fields';

/** What a code says about goods. Null is a part that it does not carry. */
export interface GoodsCode extends CodeContents {
  gtin: string | null;
  lotNo: string | null;
  expiry: Day | null;
}

const USED = /^(0[12]|1[057]|3[07]|3[12]0[0-5])$/;
const LOT_NUMBER = /^[A-Za-z0-9!"%&'()*+,\-./:;<=>?_]{1,20}$/;
const YEARS_BACK = 49;

/** YYMMDD. The year lies from 49 years back to 50 ahead, and day 00 is the last of its month. */
function readDate(digits: string, today: Day): Day | Refusal {
  const [yy = 0, month = 0, date = 0] = digits.match(/\d\d/g)?.map(Number) ?? [];
  const earliest = Number(today.slice(0, 4)) - YEARS_BACK;
  const year = earliest + ((yy - (earliest % 100) + 100) % 100);
  const day = date === 0 ? lastDayOfMonth(year, month) : calendarDay(year, month, date);
  if (day === null) return new Refusal('invalid-date', `The code gives ${digits} (year, month, day), which is not a real date.`);
  return checkExpiry(day) instanceof Refusal
    ? new Refusal('invalid-date', `The code gives ${digits}, which is a date in ${year}.`)
    : day;
}

/** The last digit of (310n) and (320n) is the number of decimals. */
function weightsIn(values: Map<string, string>): CodeContents['weights'] {
  return [...values]
    .filter(([ai]) => ai.length === 4)
    .map(([ai, digits]) => ({ unit: ai.startsWith('310') ? 'kg' : 'lb', amount: Number(`${digits}e-${ai.slice(-1)}`) }));
}

/** Takes the GTIN, lot, expiry, count and net weight from a code's fields, and steps over the rest. */
export function readGs1(fields: readonly Gs1Field[], today: Day): GoodsCode | Refusal {
  const values = new Map<string, string>();
  for (const field of fields) {
    const [ai, value] = field;
    const fault = checkField(field);
    if (fault) return fault;
    if (!USED.test(ai)) continue;
    if ((values.get(ai) ?? value) !== value) return malformed(`This code has two different values for (${ai}).`);
    values.set(ai, value);
  }
  if (values.size === 0) return malformed('This GS1 code has no product, lot or expiry in it. Try another code on the label.');

  // A pallet or case label names its contents with (02), and use-by (17) wins over best-before (15).
  const gtinDigits = values.get('01') ?? values.get('02');
  const dateDigits = values.get('17') ?? values.get('15');
  const gtin = gtinDigits === undefined ? null : readGtin(gtinDigits);
  const expiry = dateDigits === undefined ? null : readDate(dateDigits, today);
  const lotNo = values.get('10') ?? null;
  if (gtin instanceof Refusal) return gtin;
  if (expiry instanceof Refusal) return expiry;
  if (lotNo !== null && !LOT_NUMBER.test(lotNo)) {
    return malformed('A GS1 lot number has up to 20 letters, digits or signs. This one does not fit.');
  }
  // (37) counts what (02) names. Beside (01) it tells what is inside that one pack, whose size the item already knows.
  const packs = values.has('01') && values.has('02') ? undefined : values.get('37');
  const count = packs ?? values.get('30');
  if (count !== undefined && !/^\d{1,8}$/.test(count)) return malformed('The count in this code should have up to 8 digits.');
  const countsPieces = packs === undefined && count !== undefined;
  return { gtin, lotNo, expiry, count: count === undefined ? null : Number(count), countsPieces, weights: weightsIn(values) };
}
