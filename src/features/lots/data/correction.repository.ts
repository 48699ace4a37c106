import type { Sql } from '@/database/connection';
import { repositoryOn } from '@/database/repository';
import { planCorrection } from '@/stock/commands/correctLot';
import type { LotIdentity } from '@/stock/types';

export const readCorrectionPlan = (sql: Sql, lotId: number, to: LotIdentity) => planCorrection(repositoryOn(sql), lotId, to);
