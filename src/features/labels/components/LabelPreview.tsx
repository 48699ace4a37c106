import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';

import { Card, Column, Line } from '@/shared/components/layout';
import { Txt } from '@/shared/components/Txt';
import { lotTitle } from '@/stock/rules/lotIdentity';

import type { LabelLot } from '../data/labels.repository';
import { expiryLine } from '../labelPages';
import { lotCode, shortLotCode } from '../lotCode';

const QR_SIDE = 104;
/** White around the code, without which it would not scan from a dark screen. */
const QR_MARGIN = 12;

/** One label as it will read. Its QR scans from the screen too. */
export function LabelPreview({ lot }: { lot: LabelLot }) {
  return (
    <Card role="group" aria-label="Label preview">
      <Line gap="lg">
        <View aria-hidden>
          <QRCode value={lotCode(lot.uuid)} size={QR_SIDE} quietZone={QR_MARGIN} />
        </View>
        <Column gap="xs" grow>
          <Txt variant="heading">{lot.itemName}</Txt>
          <Txt variant="label">{lotTitle(lot)}</Txt>
          <Txt variant="heading">{expiryLine(lot)}</Txt>
          <Txt variant="meta">{shortLotCode(lot)}</Txt>
        </Column>
      </Line>
    </Card>
  );
}
