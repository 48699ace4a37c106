import { NAMES_PER_LINE } from '@/config/notifications';
import type { PhoneNotice } from '@/services/notifications/types';
import type { Day } from '@/shared/utils/day';
import { countOf, formatNumber } from '@/shared/utils/numbers';
import { dValue } from '@/stock/rules/expiry';
import { formatAmount, formatQuantity } from '@/stock/rules/quantity';

import type { DroppedItem, LotGroup, NoticedLot } from './data/notices.repository';

/** "A, B, C and 4 more". */
function listed(names: readonly string[], count: number): string {
  return names.join(', ') + (count > names.length ? ` and ${formatNumber(count - names.length)} more` : '');
}

const lotWords = ({ itemName, lotNo }: NoticedLot) => (lotNo === '' ? itemName : `${itemName} (${lotNo})`);

interface DayGroups {
  expiring?: LotGroup;
  unannounced?: LotGroup;
  warned?: LotGroup;
}

/** One day's notice, nearest expiry first. */
export function expiryNotice(day: Day, warnDays: number, { expiring, unannounced, warned }: DayGroups): PhoneNotice {
  const line = (lead: string, group: LotGroup | undefined, words = lotWords) =>
    group?.count ? [`${lead}: ${listed(group.named.map(words), group.count)}`] : [];
  const lines = [
    ...line('Today', expiring),
    ...line('Newly due', unannounced, (lot) => `${lotWords(lot)} ${dValue(lot.expiry, day)}`),
    ...line(`In ${warnDays} days`, warned),
  ];
  const near = (unannounced?.count ?? 0) + (warned?.count ?? 0);
  const title = expiring
    ? `${countOf(expiring.count, 'lot expires', 'lots expire')} today`
    : `${countOf(near, 'lot is', 'lots are')} near expiry`;
  return { title, body: lines.join('\n'), list: 'expiring' };
}

export const LAST_NOTICE_LINE = 'Open the app to keep these notifications coming.';

export function lowStockNotice(items: readonly DroppedItem[]): PhoneNotice {
  const names = items
    .slice(0, NAMES_PER_LINE)
    .map((item) => `${item.name} (${formatQuantity(item.onHand, item)} of ${formatAmount(item.safetyStock, item)})`);
  return {
    title: `${countOf(items.length, 'item is', 'items are')} below safety stock`,
    body: listed(names, items.length),
    list: 'low',
  };
}
