import { MAX_IMPORT_ROWS } from '@/config/import';
import { Card } from '@/shared/components/layout';
import { Row } from '@/shared/components/Row';
import { Txt } from '@/shared/components/Txt';
import { formatNumber } from '@/shared/utils/numbers';

export function ColumnGuide() {
  return (
    <>
      <Txt>
        Choose an xlsx or CSV file of up to {formatNumber(MAX_IMPORT_ROWS)} rows, or a file from the PC tool. You see every row
        before anything is saved.
      </Txt>
      <Card flush>
        <Row
          icon="package-variant-closed"
          title="Item list"
          meta="Columns: name, sku, ean13, unit, unitsPerBox, safetyStock. A new item needs only its name."
        />
        <Row
          icon="tray-arrow-down"
          title="Receiving list"
          meta="The same, with lotNo, expiry and qty. The expiry is a date, or “none”."
        />
        <Row
          icon="format-header-pound"
          title="Your own headings"
          meta="Usual words such as Product name, Barcode, Batch, Best before and Quantity work too. Other columns are ignored."
        />
      </Card>
    </>
  );
}
