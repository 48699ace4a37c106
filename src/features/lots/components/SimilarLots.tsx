import { Button } from '@/shared/components/Button';
import { Callout } from '@/shared/components/Callout';
import { lotCaption } from '@/stock/rules/lotIdentity';
import type { Lot } from '@/stock/types';

import { draftOfExpiry } from '../expiryDraft';
import type { IdentityDraft } from './LotIdentityFields';

/** Lots that the typed one may be a slip for, each one tap from being used. */
export function SimilarLots({ lots = [], onUse }: { lots?: readonly Lot[]; onUse(identity: IdentityDraft): void }) {
  return lots.map((lot) => (
    <Callout key={lot.id} tone="warning" message={`A similar lot is in stock: ${lotCaption(lot)}.`}>
      <Button
        compact
        variant="secondary"
        label="Use that lot"
        spoken={`Use that lot: ${lotCaption(lot)}`}
        onPress={() => onUse({ lotNo: lot.lotNo, expiry: draftOfExpiry(lot.expiry) })}
      />
    </Callout>
  ));
}
