import { runExpo } from '../run';

// Hermes ships its bytecode compiler for Linux on x64 only.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
// The two platforms can share their compiled modules only within one worker.
const bothPhones = ['--platform', 'ios', '--platform', 'android', '--max-workers', '1'];

runExpo(['export', ...bothPhones, '--output-dir', '.cache/phone', ...bytecode, ...process.argv.slice(2)], { BOTH_PHONES: '1' });
