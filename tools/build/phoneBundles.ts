// Exports the iOS and Android bundles. With --quick, Hermes compiles them without optimising, in an eighth of the time.
import { execFileSync } from 'node:child_process';
import { readdirSync } from 'node:fs';
import path from 'node:path';

import { runExpo } from '../run';

const OUTPUT = '.cache/phone';
const COMPILERS: Record<string, string> = {
  'linux x64': 'linux64',
  'darwin x64': 'osx',
  'darwin arm64': 'osx',
  'win32 x64': 'win64',
};
// Hermes ships its compiler for these alone.
const compiler = COMPILERS[`${process.platform} ${process.arch}`];

const args = process.argv.slice(2).filter((arg) => arg !== '--quick');
const quick = process.argv.includes('--quick');
if (quick || !compiler) args.push('--no-bytecode', '--no-minify');

// The two platforms can share their compiled modules only within one worker.
runExpo(['export', '--platform', 'ios', '--platform', 'android', '--max-workers', '1', '--output-dir', OUTPUT, ...args], {
  BOTH_PHONES: '1',
});

if (quick && compiler) {
  const hermes = path.resolve(`node_modules/hermes-compiler/hermesc/${compiler}-bin/hermesc`);
  for (const platform of ['ios', 'android']) {
    const cwd = `${OUTPUT}/_expo/static/js/${platform}`;
    for (const script of readdirSync(cwd).filter((file) => file.endsWith('.js')))
      execFileSync(hermes, ['-w', '-O0', '-emit-binary', '-out', `${script}.hbc`, script], { cwd, stdio: 'inherit' });
  }
}
