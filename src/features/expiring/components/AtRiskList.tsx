import { useState } from 'react';

import { FORECAST_DAYS, MIN_RATE_DAYS, RATE_DAYS } from '@/config/outlook';
import { AtRiskRow } from '@/features/outlook/components/AtRiskRow';
import { RiskWorking } from '@/features/outlook/components/RiskWorking';
import type { AtRiskLot } from '@/features/outlook/data/atRisk.repository';
import { useAtRiskList } from '@/features/outlook/hooks/useOutlook';
import { Column, SectionTitle } from '@/shared/components/layout';
import { PagedList } from '@/shared/components/PagedList';
import { Blank } from '@/shared/components/states';
import { Txt } from '@/shared/components/Txt';

import { isNarrowed, NothingFound, type ListProps } from './DatedList';
import { LotActionsSheet } from './LotActionsSheet';

const ALL_WELL = {
  title: 'Nothing is at risk',
  message: `At the present rate, no lot is left over in the next ${FORECAST_DAYS} days. Items newer than ${MIN_RATE_DAYS} days have no rate yet.`,
};
const TOO_NEW = {
  title: 'No forecast yet',
  message: `Ship what you sell. After ${MIN_RATE_DAYS} days, the lots that will not sell before their date show here.`,
};

export function AtRiskSheet({ lot, onClose }: { lot: AtRiskLot; onClose(): void }) {
  return (
    <LotActionsSheet lot={lot} onClose={onClose}>
      <RiskWorking lot={lot} />
    </LotActionsSheet>
  );
}

/** The lots that will not sell before their date, the most value first. */
export function AtRiskList(list: ListProps) {
  const { lots, hasRates, loadMore } = useAtRiskList(isNarrowed(list));
  const [chosen, setChosen] = useState<AtRiskLot | null>(null);
  const matches = (lot: AtRiskLot) => list.reduced !== !lot.reduced && list.words.every((word) => lot.searchKey.includes(word));
  return (
    <>
      <PagedList
        firstRows={6}
        rows={lots?.filter(matches)}
        loadMore={loadMore}
        startOver={JSON.stringify(list.words)}
        header={list.header}
        keyOf={(lot) => lot.id}
        renderGroupTitle={() => (
          <Column gap="xxs">
            <SectionTitle>Will not sell in time</SectionTitle>
            <Txt variant="meta">{`An estimate from the last ${RATE_DAYS} days of sales, the most value first.`}</Txt>
          </Column>
        )}
        renderRow={(lot) => <AtRiskRow lot={lot} onPress={() => setChosen(lot)} />}
        empty={isNarrowed(list) ? <NothingFound /> : <Blank icon="chart-timeline-variant" {...(hasRates ? ALL_WELL : TOO_NEW)} />}
      />
      {chosen && <AtRiskSheet lot={chosen} onClose={() => setChosen(null)} />}
    </>
  );
}
