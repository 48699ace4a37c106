import { MAX_IMPORT_COLUMNS } from '@/config/import';
import { Refusal } from '@/stock/refusal';

export const tooManyColumns = () =>
  new Refusal(
    'invalid-input',
    `This list has more than ${MAX_IMPORT_COLUMNS} columns, the limit for one import. Delete those that are not needed.`,
  );
