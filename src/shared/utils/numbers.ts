const wholeFormat = new Intl.NumberFormat('en-US');

export const formatNumber = (value: number): string => wholeFormat.format(value);

/** "1 lot", "3 lots". */
export function countOf(count: number, one: string, many = `${one}s`): string {
  return `${formatNumber(count)} ${count === 1 ? one : many}`;
}

export function sumOf<T>(things: readonly T[], amount: (thing: T) => number): number {
  return things.reduce((total, thing) => total + amount(thing), 0);
}
