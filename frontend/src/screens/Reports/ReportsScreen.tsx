import type { ReactElement } from 'react';
import { Screen } from '../../components/common/Screen.tsx';
import { PagedList } from '../../components/common/Scrolling.tsx';
import { EmptyState } from '../../components/common/States.tsx';
import { useOpenReports } from '../../hooks/useReports.ts';
import { ReportCard } from './ReportCard.tsx';

export function ReportsScreen(): ReactElement {
  return (
    <Screen title="Reports">
      <PagedList
        pages={useOpenReports()}
        keyOf={({ id }) => id}
        render={report => <ReportCard report={report} />}
        empty={
          <EmptyState
            icon="shield-check-outline"
            title="No open reports"
            line="What members report appears here."
          />
        }
      />
    </Screen>
  );
}
