import { runExpo } from '../run';

runExpo(['export', '--platform', 'web', '--output-dir', 'dist']);
