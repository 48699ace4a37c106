import { writeFileSync } from 'node:fs';

import { runCommand } from '../command';
import { runExpo } from '../run';
import { pcToolPage } from './pcTool';

runCommand(async () => {
  runExpo(['export', '--platform', 'web', '--output-dir', 'dist']);
  writeFileSync('dist/pc-tool.html', await pcToolPage());
});
