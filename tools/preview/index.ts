import { readFile, stat } from 'node:fs/promises';

import { fileArgument, runCommand } from '../command';
import { previewFile } from './previewFile';

runCommand(async () => {
  const file = fileArgument('npm run -s preview -- FILE');
  const rows = await previewFile({ size: (await stat(file)).size, bytes: () => readFile(file) }, new Date());
  console.log(rows.map((row) => JSON.stringify(row)).join('\n'));
});
