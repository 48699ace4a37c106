import { useState } from 'react';

import type { Sql } from '@/database/connection';
import { repositoryOn } from '@/database/repository';
import { hasItemMatch } from '@/features/items/data/items.repository';
import { readCode } from '@/features/scan/codes/readCode';
import type { ScanReply } from '@/features/scan/hooks/useCodes';
import { isUnclaimed, lookUp, type Match, type UnclaimedMatch } from '@/features/scan/lookUp';
import { useLedger } from '@/providers/LedgerProvider';
import type { ScannedCode } from '@/services/scanner/types';
import { messageOf } from '@/shared/utils/errors';
import { cleanLine } from '@/shared/utils/text';
import { Refusal } from '@/stock/refusal';

import type { AnyForm } from './useRecordForm';

/** Takes codes into a list, from the camera or from the search field, which is where a hand scanner types. */
export function useCodeEntry({ terms: { today }, scan, addOne }: AnyForm) {
  const { database } = useLedger();
  // Both pile up, since a hand scanner goes on to the next code without a look at the screen.
  const [unknowns, setUnknowns] = useState<{ text: string; match: UnclaimedMatch }[]>([]);
  const [faults, setFaults] = useState<string[]>([]);
  const report = (text: string) => (error: unknown) => setFaults((last) => [...last, `${text}: ${messageOf(error)}`]);
  const [unknown] = unknowns;
  const ofSameBarcode = unknowns.filter(({ match }) => match.gtin === unknown?.match.gtin);
  const dropUnknown = () => setUnknowns((last) => last.filter((other) => !ofSameBarcode.includes(other)));

  /** Text that is no code is a search, unless it has a digit and finds nothing: that is a code which could not be read. */
  async function isSearch(sql: Sql, code: ScannedCode): Promise<boolean> {
    const reading = readCode(code, today);
    if (!(reading instanceof Refusal && reading.code === 'malformed')) return false;
    return !/\d/.test(code.text) || hasItemMatch(sql, { filter: 'active', search: code.text });
  }

  /** Tells whether the text was a SKU or a code. */
  const enter = (text: string) =>
    database.read(async (sql) => {
      const code = { type: 'typed', text } as const;
      const [item] = await repositoryOn(sql).items.activeByCodes([cleanLine(text)], []);
      if (!item && (await isSearch(sql, code))) return false;
      const remark = await (item ? addOne(sql, item) : takeTyped(sql, code)).catch(messageOf);
      if (remark) report(text)(remark);
      return true;
    });

  async function takeTyped(sql: Sql, code: ScannedCode) {
    const match = await lookUp(sql, code, today);
    if (!isUnclaimed(match)) return scan(sql, match);
    setUnknowns((last) => [...last, { text: code.text, match }]);
    return null;
  }

  return {
    async take(match: Match): Promise<ScanReply | void> {
      const message = await database.read((sql) => scan(sql, match));
      if (message) return { tone: 'warning', message };
    },
    enter,
    faults,
    clearFaults: () => setFaults([]),
    /** A typed barcode that no item has. */
    unknown: unknown?.match,
    dropUnknown,
    /** It has been given to an item, so its codes can be taken after all. */
    retryUnknown() {
      dropUnknown();
      for (const { text } of ofSameBarcode) enter(text).catch(report(text));
    },
  };
}
