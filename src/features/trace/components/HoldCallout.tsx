import { Callout } from '@/shared/components/Callout';
import type { Lot } from '@/stock/types';

import { HoldButton } from './HoldButton';

export function HoldCallout({ lot, withRelease }: { lot: Lot; withRelease?: boolean }) {
  if (!lot.held) return null;
  const reach =
    lot.lotNo === '' ? '' : ` The hold covers every lot of this item numbered ${lot.lotNo}, also one that comes in later.`;
  return (
    <Callout
      tone="warning"
      icon="hand-back-left-outline"
      message="On hold: it cannot be shipped."
      detail={`It can be counted and written off.${reach}`}>
      {withRelease && <HoldButton compact lot={lot} />}
    </Callout>
  );
}
