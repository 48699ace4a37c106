import { useState } from 'react';

import { Row } from '@/shared/components/Row';

import type { ExportKind } from '../data/export.repository';
import { ExportSheet } from './ExportSheet';

export function ExportRow({ what, title, meta }: { what: ExportKind; title: string; meta: string }) {
  const [exporting, setExporting] = useState(false);
  return (
    <>
      <Row icon="file-export-outline" title={title} meta={meta} onPress={() => setExporting(true)} />
      {exporting && <ExportSheet what={what} title={title} onClose={() => setExporting(false)} />}
    </>
  );
}
