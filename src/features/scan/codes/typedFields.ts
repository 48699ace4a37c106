import type { Day } from '@/shared/utils/day';
import { Refusal } from '@/stock/refusal';

import { checkField, fieldsOfSymbol, malformed, type Gs1Field } from './gs1Fields';

const DATE = /^1[57]\d\d(0[1-9]|1[0-2])([0-2]\d|3[01])/;
const WEIGHT = /^3[12]0[0-5]\d{6}/;
/** A longer count more likely holds the field after it. */
const MAX_COUNT_DIGITS = 3;
const MADE_OR_PACKED = /^(1[13])(\d\d)(0[1-9]|1[0-2])([0-2]\d|3[01])/;
const OLDEST_GOODS_YEARS = 10;
/** A 21 with room for a lot before it and a serial number behind. 210327 is a date, and so is the 21 in 270121A. */
const SERIAL_IN_LOT = /..21(?!(0[1-9]|1[0-2])([0-2]\d|3[01])[A-Z]?$)(\d|..)/i;

const isDate = ([ai]: Gs1Field) => ai === '15' || ai === '17';

function wholeFields(text: string): Gs1Field[] | null {
  const fields = fieldsOfSymbol(text);
  return Array.isArray(fields) && !fields.some(checkField) ? fields : null;
}

/** A lot, and the fields that were typed straight after it, if it ends in a date or a weight with only whole fields behind. */
function splitLot(typed: string, hasDate: boolean): Gs1Field[] {
  for (let end = 1; end < typed.length; end++) {
    const rest = typed.slice(end);
    const fields = (WEIGHT.test(rest) || (!hasDate && DATE.test(rest))) && wholeFields(rest);
    if (fields) return [['10', typed.slice(0, end)], ...fields];
  }
  return [['10', typed]];
}

/** Lots are often made of the day of production, so such a date in one could be either (11) or (13), or the lot's own. */
function mayHoldPastDate(lot: string, has: (ai: string) => boolean, today: Day): boolean {
  return [...lot].some((_, start) => {
    const [, ai, year] = MADE_OR_PACKED.exec(lot.slice(start)) ?? [];
    if (start === 0 || ai === undefined || has(ai)) return false;
    const age = Number(today.slice(2, 4)) - Number(year);
    return age >= 0 && age <= OLDEST_GOODS_YEARS && wholeFields(lot.slice(start)) !== null;
  });
}

/** The fields of a code typed without its brackets. Nothing then marks where a lot or a count ends, unless the lot is known. */
export function fieldsOfTyped(text: string, today: Day, isKnownLot = false): Gs1Field[] | Refusal {
  const runTogether = fieldsOfSymbol(text.replace(/\s/g, ''));
  if (runTogether instanceof Refusal) return runTogether;
  const fields = runTogether.flatMap((field) => (field[0] === '10' ? splitLot(field[1], runTogether.some(isDate)) : [field]));
  const has = (wanted: string) => fields.some(([ai]) => ai === wanted);
  const lot = fields.find(([ai]) => ai === '10')?.[1] ?? '';
  const serialInLot = !has('21') && (SERIAL_IN_LOT.test(lot) || (/.21./.test(lot) && /\s21\s/.test(text)));
  if (!isKnownLot && (serialInLot || mayHoldPastDate(lot, has, today))) {
    const other = serialInLot ? 'a serial number' : 'a production or packing date';
    return malformed(
      `The lot “${lot}” may have ${other} in it. Type this code with its brackets, so that it is clear where the lot ends.`,
    );
  }
  // (02) always comes with a count, so without one the lot has swallowed it.
  const countInLot = has('02') && has('10') && !has('37');
  return countInLot || fields.some(([ai, value]) => (ai === '30' || ai === '37') && value.length > MAX_COUNT_DIGITS)
    ? malformed('Type this code with its brackets, so that it is clear where the lot and the count end.')
    : fields;
}
