import { expect, test } from 'vitest';

import { listOf } from '../../support/lists';

const OIL = { name: 'Olive oil, 500 ml', sku: '007' };

test.each([
  [
    'Shopify orders',
    'out',
    `Name,Financial Status,Total,Created at,Lineitem quantity,Lineitem name,Lineitem sku,Billing Name,Shipping Name,Shipping Street,Notes,Cancelled at,Vendor
#1001,paid,31.50,2027-03-09 23:02:00 -0500,2,Olive oil - 500 ml,007,A,Café,1 Mill Lane,Ring twice,,Mill
#1001,,,2027-03-09 23:02:00 -0500,1,Tip,,,,,,,
#1002,refunded,7.00,2027-03-09 11:40:00 -0500,5,Sea salt,,B,Deli,,,2027-03-09 12:00:00 -0500,
#1002,,,2027-03-09 11:40:00 -0500,1,Halva,,,,,,,`,
    [{ ...OIL, qty: 2, party: 'Café', reference: '#1001', day: '2027-03-09' }],
  ],
  [
    'Shopify products',
    'opening',
    `Handle,Title,Body (HTML),Type,Option1 Name,Option1 Value,Option2 Value,Variant SKU,Variant Inventory Qty,Variant Barcode,Image Src,Cost per item
oil,Olive oil,"<p>Green,
peppery</p>",Oils,Size,500 ml,,'007,12,'9521234543213,1.jpg,7.10
oil,,,,,1 l,Tin,,4,,,
oil,,,,,,,,,,2.jpg,
salt,Sea salt,,,Title,Default Title,,,,,,`,
    [
      { ...OIL, ean13: '9521234543213', category: 'Oils', qty: 12, unitCost: 7.1 },
      { name: 'Olive oil, 1 l, Tin', category: 'Oils', qty: 4 },
      { name: 'Sea salt', qty: 0 },
    ],
  ],
  ['Shopify products', 'items', 'Title,URL handle,SKU,Option1 name,Option1 value\nOlive oil,oil,007,Size,500 ml', [OIL]],
  [
    'Square item sales',
    'out',
    `Date,Category,Item,Qty,Price Point Name,SKU,Net Sales,Transaction ID,Notes,Customer Name,Unit,Count
2027-03-09,Pantry,Olive oil,-1.0,500 ml,007,-£14.00,T1,,,ea,1
2027-03-09,None,Custom Amount,1.0,,,£2.00,T2,,,,1
2027-03-09,Cheese,Comté,0.345,Regular,,£9.10,T2,,Deli,kg,1`,
    [
      { ...OIL, qty: -1, unit: 'ea', reference: 'T1', day: '2027-03-09' },
      { name: 'Comté', qty: 0.345, unit: 'kg', reference: 'T2', day: '2027-03-09', party: 'Deli' },
    ],
  ],
  [
    'Square item library',
    'opening',
    `Token,Item Name,Variation Name,SKU,Unit and Precision,Archived,Current Quantity High St,New Quantity High St,Stock Alert Count High St
A,Olive oil,500 ml,007,l (0.000),N,12,,4
B,Halva,Regular,,,Y,0,,`,
    [{ ...OIL, unit: 'l', fractional: true, qty: 12, safetyStock: 4 }],
  ],
  [
    'Loyverse items',
    'opening',
    `Handle,SKU,Name,Sold by weight,Option 1 value,Cost,SKU of included item,In stock [Deli],Low stock [Deli]
comte,10002,Comté,Y,12 months,18.40,,3.250,0.5
comte,10003,,,24 months,0.00,,1,
comte,,,,,,10001,,`,
    [
      { name: 'Comté, 12 months', sku: '10002', fractional: true, qty: 3.25, safetyStock: 0.5, unitCost: 18.4 },
      { name: 'Comté, 24 months', sku: '10003', fractional: true, qty: 1 },
    ],
  ],
  [
    'WooCommerce products',
    'opening',
    `ID,Type,SKU,"GTIN, UPC, EAN, or ISBN",Name,Published,In stock?,Stock,Weight (kg),Regular price,Categories
1,variable,,,Olive oil,1,1,,,,Pantry > Oils
2,variation,007,,Olive oil - 500 ml,1,1,12,0.9,14,
3,simple,,96385074,Salt - flaky,1,1,30,0.2,3,Pantry > Spices
4,simple,,,Fig &amp; nut,1,1,2,,3,"Pantry > Nuts\\, seeds &amp; fruit, Gifts > Small"`,
    [
      { ...OIL, category: 'Oils', qty: 12 },
      { name: 'Salt - flaky', ean13: '0000096385074', category: 'Spices', qty: 30 },
      { name: 'Fig & nut', category: 'Nuts, seeds & fruit', qty: 2 },
    ],
  ],
  [
    'Odoo lots',
    'opening',
    `Product,Lot/Serial Number,Expiration Date,Best before Date,Quantity
[007] Olive oil (1),,,,36.00
[007] Olive oil,A,2027-04-30 00:00:00,2027-03-30 00:00:00,36.00`,
    [{ name: 'Olive oil', sku: '007', lotNo: 'A', expiry: '2027-04-30', qty: 36 }],
  ],
])('%s come filled in, as %s', async (origin, kind, text, values) => {
  const list = await listOf(text);
  expect(list).toMatchObject({ origin, kind });
  expect(list.rows.map((row) => row.faults ?? row.values)).toEqual(values);
});

test('the stock of two shops is left to the owner', async () => {
  const text = 'Handle,Name,Sold by weight,In stock [Deli],In stock [Stall]\noil,Olive oil,N,1,2';
  expect((await listOf(text)).message).toContain('“In stock [Deli]” or “In stock [Stall]”');
});
