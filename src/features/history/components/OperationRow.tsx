import { router } from 'expo-router';
import { memo } from 'react';

import { Pill } from '@/shared/components/Pill';
import { Row } from '@/shared/components/Row';
import { Txt } from '@/shared/components/Txt';
import type { OperationKind } from '@/stock/types';

import { OPERATION_LOOKS, recordPath } from '../operationLooks';

interface Props {
  kind: OperationKind;
  recordId: number;
  recordKind: OperationKind;
  undone: boolean;
  title: string;
  meta: string;
  details?: string;
  amount?: string;
  unit?: string;
}

/** A row that leads to its record. Every save reads the lists anew, so it takes plain values, and is not drawn again for the same ones. */
export const OperationRow = memo(function OperationRow({ kind, recordId, recordKind, undone, details, ...words }: Props) {
  const { icon, hue } = OPERATION_LOOKS[kind];
  return (
    <Row {...words} icon={icon} hue={undone ? 'slate' : hue} onPress={() => router.push(recordPath(recordId, recordKind))}>
      {details ? <Txt variant="meta">{details}</Txt> : null}
      {undone && <Pill tone="neutral" label="Undone" />}
    </Row>
  );
});
