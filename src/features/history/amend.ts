import { router } from 'expo-router';

import type { OperationKind } from '@/stock/types';

const FORMS: Partial<Record<OperationKind, '/receive' | '/ship'>> = { RECEIVE: '/receive', OPENING: '/receive', SHIP: '/ship' };

/** Opens a record in its form, to be amended. Undefined for an operation that has no form. */
export function amendOpener({ id, kind }: { id: number; kind: OperationKind }): (() => void) | undefined {
  const pathname = FORMS[kind];
  return pathname && (() => router.push({ pathname, params: { amend: id } }));
}
