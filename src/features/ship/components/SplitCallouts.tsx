import { Button } from '@/shared/components/Button';
import { Callout } from '@/shared/components/Callout';
import { formatExpiry, isExpired } from '@/stock/rules/expiry';
import { mayShip } from '@/stock/rules/fefo';
import { lotName } from '@/stock/rules/lotIdentity';
import { formatAmount } from '@/stock/rules/quantity';

import { AS_PROPOSED, withoutLastFound, type ShipLine } from '../shipLine';
import type { SplitProps } from './SplitOutcome';

type Props = SplitProps & { onChange(changes: Partial<ShipLine>): void };

/** For a line from a lot's label: says what the lock passes over, and offers a way on where the lot is too small. */
function Lock({ line, split: { shelf, qty }, onChange }: Props) {
  const locked = shelf.lots.find((lot) => lot.id === line.picks[0]?.lotId);
  const earliest = shelf.lots.find((lot) => mayShip(shelf, lot));
  const passedOver = locked && earliest?.expiry && (locked.expiry === null || earliest.expiry < locked.expiry) ? earliest : null;
  const tooSmall = (qty ?? 1) > (locked?.qty ?? 0) && shelf.lots.some((lot) => lot !== locked);
  return (
    <Callout
      icon="lock-outline"
      tone={passedOver || !locked ? 'warning' : undefined}
      message={locked ? `Locked to ${lotName(locked)}.` : 'The scanned lot has no stock left.'}
      detail={
        passedOver
          ? `An earlier expiry is in stock: ${lotName({ lotNo: passedOver.lotNo })}, ${formatExpiry(passedOver.expiry)}.`
          : undefined
      }>
      {tooSmall && (
        <Button
          compact
          variant="secondary"
          label="Take the rest by earliest expiry"
          onPress={() => onChange({ locked: false, ...(!locked && AS_PROPOSED) })}
        />
      )}
    </Callout>
  );
}

/** What sets a line's lots apart from a plain proposal of today. */
export function SplitCallouts(props: Props) {
  const { line, item, split, onChange } = props;
  const { lapsed, shelf } = split;
  return (
    <>
      {line.locked && <Lock {...props} />}
      {lapsed && (
        <Callout
          tone="warning"
          message={`The day has changed, and ${lotName(lapsed)} is now ${isExpired(lapsed.expiry, shelf.today) ? 'expired' : 'short-dated'}.`}>
          <Button
            compact
            variant="secondary"
            label="Propose other lots"
            onPress={() => onChange({ ...AS_PROPOSED, locked: false, proposedOn: shelf.today })}
          />
        </Callout>
      )}
      {line.found.map((found, index) => (
        <Callout
          key={index}
          icon="clipboard-check-outline"
          message={`Found ${formatAmount(found.qty, item)}${item.lotTracking ? ` of ${lotName(found)}` : ''}.`}
          detail="It is booked as a count, together with this order.">
          {index === line.found.length - 1 && (
            <Button compact variant="secondary" label="Remove" onPress={() => onChange(withoutLastFound(line))} />
          )}
        </Callout>
      ))}
    </>
  );
}
