import { writeFileSync } from 'node:fs';

import { runCommand } from '../command';
import { companionPage } from '../companion/build';
import { runExpo } from '../run';

runCommand(async () => {
  runExpo(['export', '--platform', 'web', '--output-dir', 'dist']);
  writeFileSync('dist/pc-tool.html', await companionPage());
});
