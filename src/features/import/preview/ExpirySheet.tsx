import { useState, type ReactNode } from 'react';

import { ExpiryField } from '@/features/lots/components/ExpiryField';
import { expiryOfDraft, UNSET_EXPIRY } from '@/features/lots/expiryDraft';
import { Button } from '@/shared/components/Button';
import { Sheet } from '@/shared/components/Sheet';
import { useSheetGuard } from '@/shared/hooks/useLeaveGuard';
import type { RowValues } from '@/stock/import/types';

interface Props {
  title: string;
  itemId: number;
  onGive(values: RowValues): void;
  onClose(): void;
  children: ReactNode;
  other: ReactNode;
}

export function ExpirySheet({ title, itemId, onGive, onClose, children, other }: Props) {
  const [draft, setDraft] = useState(UNSET_EXPIRY);
  const close = useSheetGuard(draft !== UNSET_EXPIRY, onClose);
  const expiry = expiryOfDraft(draft);
  const footer = (
    <>
      <Button label="Use this" disabled={expiry === undefined} onPress={() => onGive({ expiry })} />
      {other}
    </>
  );
  return (
    <Sheet title={title} onClose={close} footer={footer}>
      {children}
      <ExpiryField itemId={itemId} value={draft} onChange={setDraft} />
    </Sheet>
  );
}
