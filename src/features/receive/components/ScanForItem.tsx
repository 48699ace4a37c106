import { router, type Href } from 'expo-router';
import { useState } from 'react';

import type { Sql } from '@/database/connection';
import { ScanButton } from '@/features/scan/components/ScanButton';
import { UnknownBarcodeSheet } from '@/features/scan/components/UnknownBarcodeSheet';
import { fillFrom, type ScannedFill } from '@/features/scan/inForms';
import { isUnclaimed, type GoodsMatch, type Match } from '@/features/scan/lookUp';

async function resolve(sql: Sql, match: Match): Promise<GoodsMatch | ScannedFill> {
  const unknown = match.kind !== 'label' && isUnclaimed(match);
  // As a `gs1` code it leads on to Receive, where a bare product barcode would lead to its item.
  return unknown ? { ...match, kind: 'gs1' } : fillFrom(sql, match);
}

/** Chooses Receive's item by a code. A barcode that is new is dealt with here, so that the delivery and its memo go on. */
export function ScanForItem({ memo }: { memo?: string }) {
  const [unknown, setUnknown] = useState<GoodsMatch | null>(null);

  function take(result: GoodsMatch | ScannedFill) {
    if ('kind' in result) setUnknown(result);
    else router.setParams({ ...result, expiry: result.expiry ?? undefined, source: 'SCAN' });
  }

  function go(destination: Href) {
    setUnknown(null);
    router.replace(
      typeof destination === 'string' ? destination : ({ ...destination, params: { ...destination.params, memo } } as Href),
    );
  }

  return (
    <>
      <ScanButton label="Scan a code" resolve={resolve} onResult={take} />
      {unknown?.gtin && <UnknownBarcodeSheet match={unknown} gtin={unknown.gtin} onGo={go} onClose={() => setUnknown(null)} />}
    </>
  );
}
