import { confirm } from '@/shared/components/dialog';
import { countOf } from '@/shared/utils/numbers';

import type { CountProgress } from './data/sheet.repository';

export function confirmDiscard({ countedLots }: CountProgress): Promise<boolean> {
  const message = `The figures for ${countOf(countedLots, 'lot')} will be lost. Your stock stays as it is.`;
  return confirm({ title: 'Discard this count?', message, action: 'Discard', cancel: 'Keep it', danger: true });
}
