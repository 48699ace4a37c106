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
          icon="tray-arrow-up"
          title="Sales and orders"
          meta="From your till or web shop. Shopify and Square files come filled in."
        />
        <Row
          icon="tray-arrow-down"
          title="A delivery"
          meta="Your supplier’s list, or your own with name, lotNo, expiry and qty."
        />
        <Row
          icon="package-variant-closed"
          title="Items and opening stock"
          meta="From Shopify, Square, Loyverse, WooCommerce or Odoo, or your own with name, sku, ean13, unit, unitsPerBox and safetyStock."
        />
        <Row
          icon="table-column"
          title="Any other list"
          meta="In any language. Say once what each column is, and it is remembered."
        />
      </Card>
    </>
  );
}
