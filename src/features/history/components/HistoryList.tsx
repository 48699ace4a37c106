import { memo, type ReactNode } from 'react';
import { shallow } from 'zustand/shallow';

import { usePages } from '@/providers/reads';
import { Button } from '@/shared/components/Button';
import { SectionTitle } from '@/shared/components/layout';
import { PagedList } from '@/shared/components/PagedList';
import { Pill } from '@/shared/components/Pill';
import { Row } from '@/shared/components/Row';
import { Txt } from '@/shared/components/Txt';
import { useStable } from '@/shared/hooks/useStable';
import { formatInstant } from '@/shared/utils/day';
import { formatSigned } from '@/shared/utils/numbers';
import { lotName } from '@/stock/rules/lotIdentity';

import { readHistoryPage, type HistoryLine, type HistoryScope } from '../data/history.repository';
import { useUndo } from '../hooks/useUndo';
import { OPERATION_LOOKS } from '../operationLooks';
import { HistoryLineRow } from './HistoryLineRow';

/** "Received 5 Jul 2026, 11:01: +12 on lot A1". Only a receipt is sure to have no other line. */
function whichWords(line: HistoryLine): string {
  const amount = line.kind === 'RECEIVE' ? `: ${formatSigned(line.qty)} on ${lotName(line)}` : '';
  return `${OPERATION_LOOKS[line.kind].title} ${formatInstant(line.at)}${amount}.${line.memo ? ` Memo: ${line.memo}` : ''}`;
}

function OperationHead({ line }: { line: HistoryLine }) {
  const { askToUndo } = useUndo();
  const { title, noun, icon, tone } = OPERATION_LOOKS[line.kind];
  const undo = () => askToUndo({ id: line.operationId, kind: line.kind, itemId: line.itemId }, whichWords(line));
  const undoable = line.kind !== 'UNDO' && line.undoneBy === null;
  return (
    <Row
      icon={icon}
      tone={tone}
      title={line.undoneKind ? `Undo of ${OPERATION_LOOKS[line.undoneKind].noun}` : title}
      meta={formatInstant(line.at) + (line.source === 'SCAN' && line.kind !== 'UNDO' ? ' · scanned' : '')}
      trailing={line.undoneBy !== null && <Pill tone="neutral" label="Undone" />}
      aside={undoable && <Button compact variant="quiet" label="Undo" spoken={`Undo this ${noun}`} onPress={undo} />}
    />
  );
}

interface EntryProps {
  line: HistoryLine;
  startsOperation: boolean;
  onOpenLot?(lotId: number): void;
}

/** Every change reads the history anew, but leaves nearly all its lines as they were. Those are not drawn again. */
const Entry = memo(
  function Entry({ line, startsOperation, onOpenLot }: EntryProps) {
    return (
      <>
        {startsOperation && <OperationHead line={line} />}
        <HistoryLineRow line={line} onPress={onOpenLot && (() => onOpenLot(line.lotId))} />
      </>
    );
  },
  ({ line, ...rest }, { line: nextLine, ...nextRest }) => shallow(line, nextLine) && shallow(rest, nextRest),
);

interface Props {
  scope: HistoryScope;
  title: string;
  /** The rest of the screen, which scrolls away above the history. */
  children: ReactNode;
  onOpenLot?(lotId: number): void;
}

/** Movements, newest first, a card to each operation. */
export function HistoryList({ scope, title, children, onOpenLot }: Props) {
  const history = usePages<HistoryLine>(['history', scope], (sql, after) => readHistoryPage(sql, scope, after));
  const { openLot } = useStable({ openLot: (lotId: number) => onOpenLot?.(lotId) });
  return (
    <PagedList
      {...history}
      header={
        <>
          {children}
          <SectionTitle>{title}</SectionTitle>
        </>
      }
      keyOf={(line) => `${line.operationId} ${line.movementId}`}
      groupOf={(line) => line.operationId}
      renderRow={(line, index) => (
        <Entry
          line={line}
          startsOperation={history.rows?.[index - 1]?.operationId !== line.operationId}
          onOpenLot={onOpenLot && openLot}
        />
      )}
      empty={<Txt variant="meta">Nothing has been booked yet.</Txt>}
    />
  );
}
