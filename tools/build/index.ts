import { writeFileSync } from 'node:fs';

import { runCommand } from '../command';
import { exportBundles } from '../run';
import { pcToolPage } from './pcTool';

runCommand(async () => {
  exportBundles(['--platform', 'web', '--output-dir', 'dist']);
  writeFileSync('dist/pc-tool.html', await pcToolPage());
});
