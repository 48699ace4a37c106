import { useState } from 'react';

import { WorkbookSheet } from '@/features/spreadsheet/components/WorkbookSheet';
import { useLedger } from '@/providers/LedgerProvider';
import { Row } from '@/shared/components/Row';

import type { ExportKind } from '../data/export.repository';
import { exportRequest } from '../exportRequest';

export function ExportRow({ what, title, meta }: { what: ExportKind; title: string; meta: string }) {
  const ledger = useLedger();
  const [exporting, setExporting] = useState(false);
  return (
    <>
      <Row icon="file-export-outline" title={title} meta={meta} onPress={() => setExporting(true)} />
      {exporting && <WorkbookSheet {...exportRequest(ledger, what)} title={title} onClose={() => setExporting(false)} />}
    </>
  );
}
