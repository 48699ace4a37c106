import { uuid } from 'expo-modules-core';

import { openExpoDriver } from '@/database/expoDriver';
import { openDatabase, UpgradeError } from '@/database/open';
import { ledgerOn, type SqlLedger } from '@/database/repository';
import { signal } from '@/shared/utils/signal';

export const systemClock = { now: () => new Date() };

let upgraded: number | undefined;
const upgrading = signal<void>();

/** Once a stored ledger is being upgraded: the share that is done. That can begin before any screen listens. */
export const upgradeProgress = { listen: upgrading.listen, share: () => upgraded };

function noteUpgraded(share: number): void {
  upgraded = share;
  upgrading.send();
}

let opening: Promise<SqlLedger> | undefined;

/** The app's one ledger. Every caller shares the first call's connection. */
export function openLedger(): Promise<SqlLedger> {
  opening ??= openExpoDriver()
    .then((driver) => openDatabase(driver, noteUpgraded))
    .then((database) => ledgerOn(database, systemClock, uuid.v4));
  return opening;
}

/** Where `openLedger` failed in an upgrade: the ledger as it was stored, good only for making a backup. */
export function unupgradedLedger(error: unknown): SqlLedger | null {
  return error instanceof UpgradeError ? ledgerOn(error.database, systemClock, uuid.v4) : null;
}
