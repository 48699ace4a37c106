import path from 'node:path';

import { messageOf } from '@/shared/utils/errors';

/** Runs a tool's main work. A failure prints its message on standard error and exits 1. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(messageOf(error));
    process.exitCode = 1;
  });
}

/** The file named on the command line, seen from the folder in which npm was called. */
export function fileArgument(usage: string): string {
  const file = process.argv[2];
  if (!file) throw new Error(`Usage: ${usage}`);
  return path.resolve(process.env.INIT_CWD ?? '.', file);
}
