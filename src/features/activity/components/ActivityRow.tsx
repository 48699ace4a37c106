import { OperationRow } from '@/features/history/components/OperationRow';
import { listed } from '@/features/history/moveWords';
import { kindName, operationTitle } from '@/features/history/operationLooks';
import { formatDay } from '@/shared/utils/day';
import { formatNumber } from '@/shared/utils/numbers';
import { formatChange } from '@/stock/rules/quantity';

import { SUMMED_LINES, type ActivityEntry } from '../data/activity.repository';

function goodsWords({ itemName, items, lines }: ActivityEntry): string | null {
  if (items <= 1) return itemName;
  return `${itemName} and ${lines < SUMMED_LINES ? `${formatNumber(items - 1)} more` : 'many more'}`;
}

/** The party is the title, or else the goods. `dated` is for a list that has no day headings. */
export function ActivityRow({ entry, dated }: { entry: ActivityEntry; dated?: boolean }) {
  const { kind, recordId, recordKind, party } = entry;
  const isRecord = kind === recordKind;
  const what = isRecord ? kindName(kind) : operationTitle(entry);
  const goods = goodsWords(entry);
  const hasTotal = isRecord && entry.items === 1 && entry.lines < SUMMED_LINES && entry.qty !== 0;
  return (
    <OperationRow
      kind={kind}
      recordId={recordId}
      recordKind={recordKind}
      undone={entry.undoneBy !== null}
      title={party ?? goods ?? what}
      meta={listed((party ?? goods) && what, entry.reference, dated && formatDay(entry.day))}
      details={(party && goods) ?? undefined}
      amount={hasTotal ? formatChange(entry.qty, entry) : undefined}
      unit={entry.unit}
    />
  );
}
