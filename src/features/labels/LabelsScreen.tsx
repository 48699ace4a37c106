import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';

import { readItem } from '@/features/items/data/items.repository';
import { MissingScreen } from '@/features/shell/MissingScreen';
import { useRead } from '@/providers/reads';
import { Screen } from '@/shared/components/Screen';
import { Busy } from '@/shared/components/states';
import { messageOf } from '@/shared/utils/errors';
import { idParam } from '@/shared/utils/navigation';

import { readLabelSheet } from './data/labels.repository';
import { LABELS_BANNER } from './look';

// The QR and drawing code loads on first use. `lazy` would hold its fallback on the screen for 300 ms.
const loadForm = () => import('./components/LabelsForm');

export function LabelsScreen() {
  const itemId = idParam(useLocalSearchParams<{ itemId?: string }>().itemId) ?? 0;
  const item = useRead(['item', itemId], (sql) => readItem(sql, itemId));
  const sheet = useRead(['labelSheet'], readLabelSheet);
  const [form, setForm] = useState<Awaited<ReturnType<typeof loadForm>>>();
  const [failure, setFailure] = useState<string>();
  useEffect(() => void loadForm().then(setForm, (error) => setFailure(messageOf(error))), []);

  if (item === null) return <MissingScreen what="item" />;
  if (item && sheet && form) return <form.LabelsForm item={item} sheet={sheet} />;
  return (
    <Screen {...LABELS_BANNER} error={failure}>
      {!failure && <Busy />}
    </Screen>
  );
}
