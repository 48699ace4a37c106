import type { Sql } from '@/database/connection';
import { useToday } from '@/providers/CalendarProvider';
import { useLedger } from '@/providers/LedgerProvider';
import type { ScannedCode } from '@/services/scanner/types';

import { lookUp, type Match } from '../lookUp';

/** Reads what a form needs from a code. What it throws is shown by the scanner. */
export type Resolver<Result> = (sql: Sql, match: Match) => Promise<Result>;

/** `forItem` is set in a form that is open on an item. */
export function useLookUp(forItem = false) {
  const { database } = useLedger();
  const today = useToday();
  return {
    find: (code: ScannedCode) => database.read((sql) => lookUp(sql, code, today, forItem)),
    resolveWith: <Result>(resolver: Resolver<Result>, match: Match) => database.read((sql) => resolver(sql, match)),
  };
}
