import { uuid } from 'expo-modules-core';

import { openExpoDriver } from '@/database/expoDriver';
import { openDatabase } from '@/database/open';
import { ledgerOn, type SqlLedger } from '@/database/repository';
import { keepStorage } from '@/services/keepStorage';

const systemClock = { now: () => new Date() };

let opening: Promise<SqlLedger> | undefined;

/** The app's one ledger. Every caller shares the first call's connection. */
export function openLedger(): Promise<SqlLedger> {
  keepStorage();
  opening ??= openExpoDriver()
    .then(openDatabase)
    .then((database) => ledgerOn(database, systemClock, uuid.v4));
  return opening;
}
