import { useEffect, useState } from 'react';

import { readItem } from '@/features/items/data/items.repository';
import { Pending } from '@/features/shell/Pending';
import { useRead } from '@/providers/reads';
import { Screen } from '@/shared/components/Screen';
import { useParams } from '@/shared/hooks/useParams';
import { messageOf } from '@/shared/utils/errors';
import { idParam } from '@/shared/utils/navigation';

import { readLabelSheet } from './data/labels.repository';
import { LABELS_LOOK } from './look';

// The QR and drawing code loads on first use. `lazy` would hold its fallback on the screen for 300 ms.
const loadForm = () => import('./components/LabelsForm');

export function LabelsScreen() {
  const itemId = idParam(useParams<'itemId'>().itemId) ?? 0;
  const item = useRead(['item', itemId], (sql) => readItem(sql, itemId));
  const sheet = useRead(['labelSheet'], readLabelSheet);
  const [form, setForm] = useState<Awaited<ReturnType<typeof loadForm>>>();
  const [failure, setFailure] = useState<string>();
  useEffect(() => void loadForm().then(setForm, (error) => setFailure(messageOf(error))), []);

  if (failure) return <Screen {...LABELS_LOOK} error={failure} />;
  if (item && sheet && form) return <form.LabelsForm item={item} sheet={sheet} />;
  return <Pending record={item === null ? null : undefined} what="item" look={LABELS_LOOK} />;
}
