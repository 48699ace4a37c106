import { Button } from '@/shared/components/Button';
import { useCramped } from '@/shared/components/KeyboardRoom';
import { Column, Line } from '@/shared/components/layout';
import { Callout } from '@/shared/components/Callout';
import { Txt } from '@/shared/components/Txt';
import { countOf, formatNumber, sumOf } from '@/shared/utils/numbers';
import { lotName } from '@/stock/rules/lotIdentity';

import type { ShipmentState } from '../hooks/useShipment';
import type { SplitRow } from '../splitView';

const LOTS_NAMED = 3;

/** "5 from lot P + 3 from lot Q". */
function splitWords(rows: readonly SplitRow[]): string {
  const named = rows.slice(0, LOTS_NAMED).map((row) => `${formatNumber(row.qty)} from ${lotName(row.lot)}`);
  return [...named, ...(rows.length > LOTS_NAMED ? [countOf(rows.length - LOTS_NAMED, 'more lot')] : [])].join(' + ');
}

/** Why Confirm is blocked or, since later rows may be out of view, what it will take. */
export function ShipFooter({ shipment: { draft, view, confirm } }: { shipment: ShipmentState }) {
  const cramped = useCramped();
  const { refusal, takes, expiredQty } = view;
  const leftOut = !draft.includeExpired && expiredQty > 0 && refusal?.code === 'insufficient';
  const taken = view.rows.filter((row) => row.qty > 0);
  const Buttons = cramped ? Line : Column;
  return (
    <>
      {refusal && (
        <Callout
          tone="danger"
          message={refusal.message}
          detail={leftOut ? `${formatNumber(expiredQty)} more expired, and left out.` : undefined}
        />
      )}
      {draft.qty.trim() === '' && taken.length > 0 && (
        <Txt variant="meta" centered>
          {`Type the total in Quantity. The lots add up to ${formatNumber(sumOf(taken, (row) => row.qty))}.`}
        </Txt>
      )}
      {takes && taken.length > 1 && (
        <Txt variant="label" centered numberOfLines={cramped ? 2 : undefined} aria-live="polite">
          {splitWords(taken)}
        </Txt>
      )}
      <Buttons gap="sm">
        <Button
          compact
          grow={cramped}
          variant="secondary"
          label={cramped ? 'Confirm, next item' : 'Confirm and next item'}
          disabled={!takes}
          onPress={() => confirm.run('nextItem')}
        />
        <Button
          compact={cramped}
          grow={cramped}
          label="Confirm"
          disabled={!takes}
          busy={confirm.busy}
          onPress={() => confirm.run('finish')}
        />
      </Buttons>
    </>
  );
}
