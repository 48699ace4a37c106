import { readCode } from '@/features/scan/codes/readCode';
import { lookUp } from '@/features/scan/lookUp';
import { scanLine } from '@/features/scan/scanLine';
import { localDay } from '@/shared/utils/day';
import { accepted } from '@/stock/refusal';
import { inUnits } from '@/stock/rules/quantity';

import type { Steps } from '../stage';

export const steps: Steps = {
  async scan(stage, { type, code }: { type: string; code: string }) {
    const reading = accepted(readCode({ type, text: code }, localDay(stage.ledger.clock.now())));
    return reading.kind === 'label'
      ? { gtin: null, lot: null, expiry: null }
      : { gtin: reading.gtin, lot: reading.lotNo, expiry: reading.expiry };
  },
  async scanLine({ ledger }, { type, code }: { type: string; code: string }) {
    const match = await ledger.database.read((sql) => lookUp(sql, { type, text: code }, localDay(ledger.clock.now())));
    const { item, lotNo, expiry, qty } = scanLine(match);
    return { item: item?.name ?? null, lot: lotNo, expiry, qty: item && qty !== null ? inUnits(qty, item) : null };
  },
};
