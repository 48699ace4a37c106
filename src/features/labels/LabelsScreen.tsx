import { readItem } from '@/features/items/data/items.repository';
import { Pending } from '@/shared/components/Pending';
import { useRead } from '@/providers/reads';
import { useLoaded } from '@/shared/hooks/useLoaded';
import { useParams } from '@/shared/hooks/useParams';
import { idParam } from '@/shared/utils/navigation';

import { LABELS_LOOK } from './look';

const loadForm = () => import('./components/LabelsForm');

export function LabelsScreen() {
  const itemId = idParam(useParams<'itemId'>().itemId) ?? 0;
  const item = useRead(['item', itemId], (sql) => readItem(sql, itemId));
  const form = useLoaded('labels form', loadForm);
  if (item && form) return <form.LabelsForm item={item} />;
  return <Pending record={item === null ? null : undefined} what="item" look={LABELS_LOOK} />;
}
