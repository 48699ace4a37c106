import { Refusal } from '@/stock/refusal';

import { checkField, fieldsOfSymbol, malformed, type Gs1Field } from './gs1Fields';

const DATE = /^1[57]\d\d(0[1-9]|1[0-2])([0-2]\d|3[01])/;
const WEIGHT = /^3[12]0[0-5]\d{6}/;
/** A longer count more likely holds the field after it. */
const MAX_COUNT_DIGITS = 3;

const isDate = ([ai]: Gs1Field) => ai === '15' || ai === '17';

/** A lot, and the fields that were typed straight after it, if it ends in a date or a weight with only whole fields behind. */
function splitLot(typed: string, hasDate: boolean): Gs1Field[] {
  for (let end = 1; end < typed.length; end++) {
    const rest = typed.slice(end);
    const fields = (WEIGHT.test(rest) || (!hasDate && DATE.test(rest))) && fieldsOfSymbol(rest);
    if (Array.isArray(fields) && !fields.some(checkField)) return [['10', typed.slice(0, end)], ...fields];
  }
  return [['10', typed]];
}

/** The fields of a code typed without its brackets. Nothing then marks where a lot or a count ends. */
export function fieldsOfTyped(text: string): Gs1Field[] | Refusal {
  const runTogether = fieldsOfSymbol(text.replace(/\s/g, ''));
  if (runTogether instanceof Refusal) return runTogether;
  const fields = runTogether.flatMap((field) => (field[0] === '10' ? splitLot(field[1], runTogether.some(isDate)) : [field]));
  const has = (wanted: string) => fields.some(([ai]) => ai === wanted);
  // (02) always comes with a count, so without one the lot has swallowed it.
  const countInLot = has('02') && has('10') && !has('37');
  return countInLot || fields.some(([ai, value]) => (ai === '30' || ai === '37') && value.length > MAX_COUNT_DIGITS)
    ? malformed('Type this code with its brackets, so that it is clear where the lot and the count end.')
    : fields;
}
