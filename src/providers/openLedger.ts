import { uuid } from 'expo-modules-core';

import { openExpoDriver } from '@/database/expoDriver';
import { openDatabase, UpgradeError } from '@/database/open';
import { ledgerOn, type SqlLedger } from '@/database/repository';
import { signal } from '@/shared/utils/signal';

export const systemClock = { now: () => new Date() };

/** While a stored ledger is upgraded: the share that is done. */
export const upgradeProgress = signal<number>();

let opening: Promise<SqlLedger> | undefined;

/** The app's one ledger. Every caller shares the first call's connection. */
export function openLedger(): Promise<SqlLedger> {
  opening ??= openExpoDriver()
    .then((driver) => openDatabase(driver, upgradeProgress.send))
    .then((database) => ledgerOn(database, systemClock, uuid.v4));
  return opening;
}

/** Where `openLedger` failed in an upgrade: the ledger as it was stored, good only for making a backup. */
export function unupgradedLedger(error: unknown): SqlLedger | null {
  return error instanceof UpgradeError ? ledgerOn(error.database, systemClock, uuid.v4) : null;
}
