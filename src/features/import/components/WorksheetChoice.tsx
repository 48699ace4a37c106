import { Card, SectionTitle } from '@/shared/components/layout';
import { Row } from '@/shared/components/Row';

import type { WorksheetStep } from '../importFlow';
import { ImportFrame } from './ImportFrame';

export function WorksheetChoice({ title, worksheets, choose }: WorksheetStep) {
  return (
    <ImportFrame subtitle={title}>
      <SectionTitle>Which sheet has the list?</SectionTitle>
      <Card flush>
        {worksheets.map((name) => (
          <Row key={name} title={name} onPress={() => choose(name)} />
        ))}
      </Card>
    </ImportFrame>
  );
}
