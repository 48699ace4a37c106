import { router } from 'expo-router';

import { Button } from '@/shared/components/Button';
import { Callout } from '@/shared/components/Callout';
import { Card } from '@/shared/components/layout';
import { Toggle } from '@/shared/components/Toggle';
import { Txt } from '@/shared/components/Txt';
import { formatDay } from '@/shared/utils/day';
import { isExpired } from '@/stock/rules/expiry';
import { lotName } from '@/stock/rules/lotIdentity';
import { formatAmount } from '@/stock/rules/quantity';

import type { ShipLine } from '../shipLine';
import type { SplitProps } from './SplitOutcome';

interface Props extends SplitProps {
  party: string | null;
  onChange(changes: Partial<ShipLine>): void;
}

/** The stock that FEFO passes over, and the switches without which none of it ships. Held stock has no switch. */
export function LeftOutChoices({ line, item, split, party, onChange }: Props) {
  const { barred, leftOut, shelf, rows, expiredTaken } = split;
  // With expired stock included, the customer's minimum shelf life still bars it.
  const short = Math.max(barred.shortDated, leftOut.shortDated);
  const asksShort = short > 0 || line.includeShort;
  if (barred.held + barred.expired === 0 && !asksShort) return null;
  const expired = [...rows.map((row) => row.lot), ...shelf.lots].find((lot) => isExpired(lot.expiry, shelf.today));
  const leftOutUnless = (included: boolean) => (included ? '.' : ', and left out.');
  return (
    <Card>
      {barred.held > 0 && <Txt variant="label" tone="warning">{`${formatAmount(barred.held, item)} on hold, and left out.`}</Txt>}
      {asksShort && shelf.goodUntil && (
        <Toggle
          label="Include short-dated"
          hint={`${party} takes nothing dated before ${formatDay(shelf.goodUntil)}. ${formatAmount(short, item)} short-dated${leftOutUnless(line.includeShort)}`}
          value={line.includeShort}
          onChange={(includeShort) => onChange({ includeShort })}
        />
      )}
      {barred.expired > 0 && (
        <Toggle
          label="Include expired"
          hint={`${formatAmount(barred.expired, item)} expired${leftOutUnless(line.includeExpired)}`}
          value={line.includeExpired}
          onChange={(includeExpired) => onChange({ includeExpired })}
        />
      )}
      {line.includeExpired && barred.expired > 0 && (
        <Callout
          tone="warning"
          message={
            expiredTaken > 0
              ? `This takes ${formatAmount(expiredTaken, item)} of expired stock. Check that it may still be sold.`
              : 'Expired stock may be taken. So far none is.'
          }
        />
      )}
      {expired && barred.expired > 0 && (
        <Button
          compact
          variant="secondary"
          hue="violet"
          icon="delete-outline"
          label={`Write off ${lotName(expired)}`}
          onPress={() => router.push({ pathname: '/lot/write-off', params: { id: expired.id } })}
        />
      )}
    </Card>
  );
}
