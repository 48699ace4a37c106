import type { Sql } from '@/database/connection';
import { repositoryOn } from '@/database/repository';
import { traceLot } from '@/stock/commands/trace';

export const readTrace = (sql: Sql, lotId: number) => traceLot(repositoryOn(sql), lotId);
