import type { Cell } from '@/features/spreadsheet/types';
import { formatDay, localDay, type Day } from '@/shared/utils/day';
import type { DateOrder } from '@/shared/utils/region';
import { Refusal } from '@/stock/refusal';
import { dateIn } from '@/stock/rules/dates';

import { shownText } from './types';

export interface DateStyle {
  order: DateOrder;
  /** The spreadsheet took day for month in the cells that it made dates. */
  swapCells?: boolean;
}

const LONGEST_DATE = 60;
const NO_EXPIRY = /^(none|no[ -]?expiry)$/i;
/** Apr-27 and 04/27. With a space, "May 31" is a day without its year. */
const SHORT_MONTH = /^([a-z]{3,}(?=[-/])|\d\d?(?=\/))[-/]([2-9]\d)$/i;
const ZONE = /(:\d\d(?:\.\d+)?) ?[+-]\d\d:?\d\d$/;
const IN_UTC = /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?) ?(?:Z|UTC)$/i;

export const swapped = (day: Day): Day => formatDay(day, 'YYYY-DD-MM');

/** A shop's export gives times in the shop's own zone, so the day is the one written. */
export const withoutZone = (text: string): string => text.replace(ZONE, '$1');

/** A list repeats few dates, so each is worked out once. */
function columnReader({ order, swapCells }: DateStyle, spelledOut: (text: string) => string, example: string) {
  const known = new Map<string, Day | Refusal>();
  function read(text: string): Day | Refusal {
    const advice = /^\d{5}(\.\d+)?$/.test(text) ? 'Format the column as dates and save again.' : `Write it as ${example}.`;
    return dateIn(spelledOut(text), order) ?? new Refusal('invalid-date', `“${text}” is not a whole date. ${advice}`);
  }
  return (cell: Cell): Day | Refusal => {
    const stored = typeof cell === 'object' && (cell.day ? (swapCells ? swapped(cell.day) : cell.day) : String(cell.value));
    const text = stored || shownText(cell).slice(0, LONGEST_DATE);
    const day = known.get(text) ?? read(text);
    known.set(text, day);
    return day;
  };
}

/** Gives the reader of the expiry column's cells. Null is "no expiry". */
export function expiryReader(style: DateStyle): (cell: Cell) => Day | null | Refusal {
  const read = columnReader(style, (text) => text.replace(SHORT_MONTH, '$1/20$2'), '2027-05-31, or as “none”');
  return (cell) => (NO_EXPIRY.test(shownText(cell)) ? null : read(cell));
}

function asLocalDay(text: string): string {
  const [, date, time] = IN_UTC.exec(text) ?? [];
  const instant = new Date(`${date}T${time}Z`);
  return Number.isNaN(instant.getTime()) ? withoutZone(text) : localDay(instant);
}

/** Gives the reader of the column that says when the goods moved. */
export const dayReader = (style: DateStyle) => columnReader(style, asLocalDay, '2027-05-31');
