import { useLedger } from '@/providers/LedgerProvider';
import { files } from '@/services/files/files';
import { attempt } from '@/shared/components/dialog';
import { Row } from '@/shared/components/Row';
import { useAction } from '@/shared/hooks/useAction';

import type { ExportKind } from '../data/export.repository';
import { shareExport } from '../shareExport';

export function ExportRow({ what, title, meta }: { what: ExportKind; title: string; meta: string }) {
  const ledger = useLedger();
  const share = useAction(() => attempt('Not exported', () => shareExport(ledger, files, what)));
  return (
    <Row
      icon="file-export-outline"
      title={title}
      meta={share.busy ? 'Making the file…' : meta}
      onPress={() => void share.run()}
    />
  );
}
