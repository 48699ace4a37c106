import { router } from 'expo-router';

import { ExportRow } from '@/features/export/components/ExportRow';
import { Card } from '@/shared/components/layout';
import { Row } from '@/shared/components/Row';

export function ImportExportSettings() {
  return (
    <Card flush>
      <Row
        icon="file-import-outline"
        title="Import file"
        meta="Sales, deliveries or items"
        onPress={() => router.push('/import')}
      />
      <ExportRow what="items" title="Export items" meta="Your item list, as xlsx" />
      <ExportRow what="stock" title="Export stock" meta="Every lot on hand, as xlsx" />
    </Card>
  );
}
