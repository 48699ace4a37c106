import { exportBundles } from '../run';

// Hermes ships its bytecode compiler for Linux on x64 only.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];

exportBundles([
  '--platform',
  'ios',
  '--platform',
  'android',
  '--output-dir',
  '.cache/phone',
  ...bytecode,
  ...process.argv.slice(2),
]);
