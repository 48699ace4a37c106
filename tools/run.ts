import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import path from 'node:path';

function commandOf(packageName: string, args: string[], env: Record<string, string>) {
  const folder = path.resolve('node_modules', packageName);
  const { bin } = JSON.parse(readFileSync(path.join(folder, 'package.json'), 'utf8')) as { bin: string | Record<string, string> };
  const script = path.join(folder, typeof bin === 'string' ? bin : (Object.values(bin)[0] ?? ''));
  return [process.execPath, [script, ...args], { stdio: 'inherit', env: { ...process.env, ...env } }] as const;
}

/** Runs the command of an installed package, and tells whether it succeeded. */
export function runTool(packageName: string, args: string[], env: Record<string, string> = {}): boolean {
  return spawnSync(...commandOf(packageName, args, env)).status === 0;
}

/** The same, beside other work. */
export async function startTool(packageName: string, args: string[], env: Record<string, string> = {}): Promise<boolean> {
  const [status] = await once(spawn(...commandOf(packageName, args, env)), 'exit');
  return status === 0;
}

/** Runs Expo's command line, which needs no account or network here. Ends this process if it fails. */
export function runExpo(args: string[], env: Record<string, string> = {}): void {
  if (!runTool('expo', args, { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env })) process.exit(1);
}
