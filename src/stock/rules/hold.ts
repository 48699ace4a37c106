import { foldText } from '@/shared/utils/text';

import type { LotIdentity } from '../types';
import { sameIdentity } from './lotIdentity';

/** Whether the hold on one lot covers another of the same item, which may not be stored yet. `held_lots` says it of stored ones. */
export function holdCovers(held: LotIdentity, lot: LotIdentity): boolean {
  return held.lotNo === '' ? sameIdentity(held, lot) : foldText(held.lotNo) === foldText(lot.lotNo);
}
