import { Pill } from '@/shared/components/Pill';
import { Row } from '@/shared/components/Row';
import { Txt } from '@/shared/components/Txt';
import { formatCost, formatNumber, formatSigned } from '@/shared/utils/numbers';
import { formatExpiry } from '@/stock/rules/expiry';
import { lotCaption, lotName, lotTitle } from '@/stock/rules/lotIdentity';

import type { HistoryLine } from '../data/history.repository';
import { REASON_WORDS } from '../operationLooks';

export function HistoryLineRow({ line, onPress }: { line: HistoryLine; onPress?(): void }) {
  const other = line.otherLotNo === null ? null : { lotNo: line.otherLotNo, expiry: line.otherExpiry };
  if (line.movementId === 0 && other)
    return <Row title={`Now ${lotCaption(line)}`} meta={`Was ${lotCaption(other)}`} onPress={onPress} />;

  const facts = [formatExpiry(line.expiry), line.unitCost !== null && `${formatCost(line.unitCost)} each`];
  return (
    <Row
      title={lotTitle(line)}
      meta={facts.filter(Boolean).join(' · ')}
      amount={formatSigned(line.qty)}
      unit={`→ ${formatNumber(line.balance)}`}
      onPress={onPress}>
      {line.reason && <Pill tone="neutral" label={`Reason: ${REASON_WORDS[line.reason]}`} />}
      {other && <Pill tone="warning" label={`Taken instead of ${lotName(other)} · ${formatExpiry(other.expiry)}`} />}
      {line.memo ? <Txt variant="label">{line.memo}</Txt> : null}
    </Row>
  );
}
