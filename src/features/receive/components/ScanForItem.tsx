import { router } from 'expo-router';

import { ScanButton } from '@/features/scan/components/ScanButton';
import { fillFrom } from '@/features/scan/inForms';

/** Chooses Receive's item by a code. A barcode that is new is dealt with here, so that the delivery and its memo go on. */
export function ScanForItem({ memo }: { memo?: string }) {
  return (
    <ScanButton
      label="Scan a code"
      resolve={(sql, match) => fillFrom(sql, match)}
      onResult={(fill) => router.setParams({ ...fill, expiry: fill.expiry ?? undefined, source: 'SCAN' })}
      onNewItem={({ pathname, params }) => router.replace({ pathname, params: { ...params, memo } })}
    />
  );
}
