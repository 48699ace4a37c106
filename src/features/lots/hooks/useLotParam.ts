import { useRead } from '@/providers/reads';
import { useParams } from '@/shared/hooks/useParams';
import { idParam } from '@/shared/utils/navigation';

import { readLot } from '../data/lots.repository';

/** The lot that the route's `id` names, with its item. */
export function useLotParam() {
  const lotId = idParam(useParams<'id'>().id) ?? 0;
  return useRead(['lot', lotId], (sql) => readLot(sql, lotId));
}
