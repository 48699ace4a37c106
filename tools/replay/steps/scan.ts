import { readCode } from '@/features/scan/codes/readCode';
import { localDay } from '@/shared/utils/day';
import { accepted } from '@/stock/refusal';

import type { Steps } from '../stage';

export const steps: Steps = {
  async scan(stage, { type, code }: { type: string; code: string }) {
    const reading = accepted(readCode({ type, text: code }, localDay(stage.ledger.clock.now())));
    return reading.kind === 'label'
      ? { gtin: null, lot: null, expiry: null }
      : { gtin: reading.gtin, lot: reading.lotNo, expiry: reading.expiry };
  },
};
