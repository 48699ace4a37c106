import type { MigrationStep } from '@/database/migrations';

import { COUNT_STEPS } from './counts';
import { DRAFTS } from './drafts';
import { IMPORT_STEPS } from './imports';
import { ITEM_MEASURES } from './items';
import { LOT_COUNTS } from './lotCounts';
import { LIST_LAYOUTS } from './listLayouts';
import { PREFERENCES } from './preferences';
import { RECORD_STEPS } from './records';
import { cleanStoredText } from './storedText';
import { NOTICE_TABLES } from './notices';
import { BACKUP_MARKS } from './backups';
import { MARK_TABLES } from './marks';
import { SUM_STEPS } from './sums';

export const VERSION_3: readonly MigrationStep[] = [
  // The order matters: a step may use what an earlier one made.
  cleanStoredText,
  ...RECORD_STEPS,
  ...COUNT_STEPS,
  LOT_COUNTS,
  ITEM_MEASURES,
  PREFERENCES,
  DRAFTS,
  NOTICE_TABLES,
  BACKUP_MARKS,
  LIST_LAYOUTS,
  ...IMPORT_STEPS,
  MARK_TABLES,
  ...SUM_STEPS,
];
