export type DecimalMark = '.' | ',';

/** The mark on the phone's decimal keypad. */
export const PHONE_DECIMAL_MARK: DecimalMark = new Intl.NumberFormat().format(1.5).includes(',') ? ',' : '.';

export const DATE_ORDERS = ['dayFirst', 'monthFirst', 'yearFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

/** The order in which a region writes a date in digits; the phone's, if none is given. */
export function regionDateOrder(locale?: string): DateOrder {
  const format = new Intl.DateTimeFormat(locale, { year: 'numeric', month: '2-digit', day: '2-digit' });
  const [first] = /\d+/.exec(format.format(new Date(2033, 10, 22))) ?? [];
  return first === '2033' ? 'yearFirst' : first === '11' ? 'monthFirst' : 'dayFirst';
}
