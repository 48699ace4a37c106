import type { CountStore } from '@/stock/ports/counts';

import type { Sql } from '../connection';
import { countLines } from './counts/lines';
import { countResults } from './counts/results';
import { countSessions } from './counts/sessions';

export function countStore(sql: Sql): CountStore {
  return { ...countSessions(sql), ...countLines(sql), ...countResults(sql) };
}
