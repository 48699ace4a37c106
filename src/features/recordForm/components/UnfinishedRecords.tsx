import { router } from 'expo-router';

import { useToday } from '@/providers/CalendarProvider';
import { useRead } from '@/providers/reads';
import { Card } from '@/shared/components/layout';
import { Row } from '@/shared/components/Row';
import { countOf } from '@/shared/utils/numbers';
import { dayInWords } from '@/shared/utils/timeWords';

import { readUnfinished } from '../data/drafts.repository';
import { FORM_LOOKS } from '../looks';

/** For Home: the deliveries and orders that were started and not saved. */
export function UnfinishedRecords() {
  const today = useToday();
  const drafts = useRead(['unfinishedRecords'], readUnfinished);
  if (!drafts?.length) return null;
  return (
    <Card flush>
      {drafts.map(({ key, kind, party, firstItem, lines, startedOn }) => {
        const { noun, route, screen } = FORM_LOOKS[kind];
        return (
          <Row
            key={key}
            icon={screen.icon}
            tone="warning"
            title={`Unfinished ${noun}: ${party ?? firstItem}`}
            meta={`${dayInWords(startedOn, today)} · ${countOf(lines, 'line')}, not booked yet`}
            onPress={() => router.push({ pathname: route, params: { draft: key } })}
          />
        );
      })}
    </Card>
  );
}
