import { countOf, formatNumber } from '@/shared/utils/numbers';
import type { Answer, CountLot, RetypedAs } from '@/stock/rules/count';
import { lotCaption } from '@/stock/rules/lotIdentity';
import { formatAmount, formatQuantity, type Scale } from '@/stock/rules/quantity';
import type { Quantity } from '@/stock/types';

import type { CountProgress } from './data/progress.repository';
import type { PlaceFigure } from './types';

export const ANSWERS: { value: Answer; label: string }[] = [
  { value: 'before', label: 'I counted before this' },
  { value: 'after', label: 'My count already includes it' },
];

export const RETYPED_AS: { value: RetypedAs; label: string }[] = [
  { value: 'again', label: 'Counted again just now' },
  { value: 'mends', label: 'Corrects the earlier figure' },
];

/** "Olive oil, Lot A1 · 31 May 2027". */
export const fullName = (lot: Pick<CountLot, 'itemName' | 'lotNo' | 'expiry'>) => `${lot.itemName}, ${lotCaption(lot)}`;

/** A count of an item or a category has that as its title. */
export function headerOf(task: string, scopeName: string | null, ...details: string[]) {
  return { title: scopeName ?? task, subtitle: [scopeName === null ? 'All items' : task, ...details].join(' · ') };
}

/** "212 of 700 lots". */
export function progressWords(counted: number, { listedLots }: CountProgress): string {
  return `${formatNumber(counted)} of ${countOf(listedLots, 'lot')}`;
}

/** "5 jar went out". */
export function movementWords(qty: Quantity, measure: Scale & { unit: string }): string {
  return `${formatAmount(Math.abs(qty), measure)} ${qty < 0 ? 'went out' : 'came in'}`;
}

/** "Shelf 8 + Back room 24". */
export function placeWords(figures: readonly PlaceFigure[], scale: Scale): string {
  return figures.map(({ place, qty }) => `${place} ${formatQuantity(qty, scale)}`).join(' + ');
}
