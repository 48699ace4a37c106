import { writeFileSync } from 'node:fs';

import { runCommand } from '../command';
import { companionPage } from '../companion/build';
import { exportBundles } from '../run';

runCommand(async () => {
  exportBundles(['--platform', 'web', '--output-dir', 'dist']);
  writeFileSync('dist/pc-tool.html', await companionPage());
});
