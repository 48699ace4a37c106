import { useEffect, useEffectEvent, useState } from 'react';

import { showingProgress } from '@/features/import/progress';
import { useLedger } from '@/providers/LedgerProvider';
import { files } from '@/services/files/files';
import { Button } from '@/shared/components/Button';
import { Callout } from '@/shared/components/Callout';
import { Sheet } from '@/shared/components/Sheet';
import { Progress } from '@/shared/components/states';
import { messageOf } from '@/shared/utils/errors';

import type { ExportKind } from '../data/export.repository';
import { shareExport } from '../shareExport';

/** Makes the file while it is open. It covers the screen, since only one file can be shared at a time. */
export function ExportSheet({ what, title, onClose }: { what: ExportKind; title: string; onClose(): void }) {
  const ledger = useLedger();
  const [share, setShare] = useState(0);
  const [cause, setCause] = useState<string>();
  const onShared = useEffectEvent(onClose);

  useEffect(() => {
    let closed = false;
    const show = showingProgress(setShare);
    async function onProgress(done: number) {
      await show(done);
      if (closed) throw new Error('The export was cancelled.');
    }
    shareExport(ledger, files, what, onProgress).then(
      () => closed || onShared(),
      (error: unknown) => closed || setCause(messageOf(error)),
    );
    return () => void (closed = true);
  }, [ledger, what]);

  return cause === undefined ? (
    <Sheet title={title} onClose={onClose} footer={<Button label="Cancel" variant="quiet" onPress={onClose} />}>
      <Progress label="Making the file" done={share} total={1} />
    </Sheet>
  ) : (
    <Sheet title="Not exported" onClose={onClose} footer={<Button label="OK" onPress={onClose} />}>
      <Callout tone="danger" message={cause} />
    </Sheet>
  );
}
