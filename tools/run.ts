import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';

/** Runs the command of an installed package, and tells whether it succeeded. */
export function runTool(packageName: string, args: string[], env: Record<string, string> = {}): boolean {
  const folder = path.resolve('node_modules', packageName);
  const { bin } = JSON.parse(readFileSync(path.join(folder, 'package.json'), 'utf8')) as { bin: string | Record<string, string> };
  const script = path.join(folder, typeof bin === 'string' ? bin : (Object.values(bin)[0] ?? ''));
  return spawnSync(process.execPath, [script, ...args], { stdio: 'inherit', env: { ...process.env, ...env } }).status === 0;
}

/** Exports with every core at work. Left to itself, Metro uses one of two. */
export function exportBundles(args: string[]): void {
  runExpo(['export', '--max-workers', String(availableParallelism()), ...args]);
}

/** Runs Expo's command line, which needs no account or network here. Ends this process if it fails. */
export function runExpo(args: string[], env: Record<string, string> = {}): void {
  if (!runTool('expo', args, { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env })) process.exit(1);
}
