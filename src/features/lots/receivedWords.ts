import { formatDay } from '@/shared/utils/day';

import type { ReceivedLot } from './data/receipts.repository';

export function receivedWords({ receivedOn, lastReceivedOn }: ReceivedLot): string {
  if (lastReceivedOn === null) return `In stock since ${formatDay(receivedOn)}`;
  return `${lastReceivedOn > receivedOn ? 'Last received' : 'Received'} ${formatDay(lastReceivedOn)}`;
}
