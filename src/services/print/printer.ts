import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

import { files } from '../files/files';
import type { Printer } from './types';

// In points. The default is US Letter, and Android would scale text by the phone's font size.
const A4 = { width: 595, height: 842, textZoom: 100 };

export const printer: Printer = {
  async offer(name, html, margin = 0) {
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    const pdf = new File((await printToFileAsync({ html, margins, ...A4 })).uri);
    const bytes = await pdf.bytes().finally(() => pdf.delete());
    await files.share(`${name}.pdf`, 'application/pdf', (write) => write(bytes));
  },
};
