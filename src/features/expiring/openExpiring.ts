import { router } from 'expo-router';

import type { ExpiringGroup } from './data/expiring.repository';

let visits = 0;

/** Opens a group of the Expiring tab whole, without the search or filter that was left there. */
export function openExpiring(group: ExpiringGroup | 'risk'): void {
  router.navigate({ pathname: '/expiring', params: { group, visit: ++visits } });
}
