import type { OpenReport } from '@wlc/domain';
import type { ReactElement } from 'react';
import { Button } from '../../components/common/Button.tsx';
import { Card } from '../../components/common/Card.tsx';
import { Row } from '../../components/common/Layout.tsx';
import { Notice } from '../../components/common/Notice.tsx';
import { Screen } from '../../components/common/Screen.tsx';
import { PagedList } from '../../components/common/Scrolling.tsx';
import { EmptyState } from '../../components/common/States.tsx';
import { Text } from '../../components/common/Text.tsx';
import { Byline } from '../../components/posts/Byline.tsx';
import { PhotoStrip } from '../../components/posts/PhotoStrip.tsx';
import { useAction } from '../../hooks/useAction.ts';
import { resolveReport, useOpenReports } from '../../hooks/useReports.ts';
import { formatMoment } from '../../wording/dates.ts';

function ReportCard({ report }: { report: OpenReport }): ReactElement {
  const { targetType, reason, createdAt, target } = report;
  const { perform, isBusy } = useAction();
  const question = {
    title: `Remove this ${targetType}?`,
    message: 'It is deleted for everyone, its author too.',
    icon: 'trash-can-outline',
    confirm: 'Remove',
    destructive: true,
  } as const;
  return (
    <Card>
      <Byline
        person={target.author}
        detail={`Their ${targetType}${target.hidden ? ', now hidden' : ''} · reported ${formatMoment(createdAt)}`}
      />
      {target.title !== null && <Text variant="cardTitle">{target.title}</Text>}
      {target.text !== '' && <Text>{target.text}</Text>}
      <PhotoStrip keys={target.imageKeys} />
      <Notice tone="warning" icon="flag-outline" text={reason || 'No reason was given.'} />
      <Row>
        <Button
          kind="plain"
          flex={1}
          label="Keep"
          disabled={isBusy}
          onPress={() => perform(() => resolveReport(report, 'keep'), { done: 'Kept.' })}
        />
        <Button
          kind="danger"
          flex={1}
          label="Remove"
          disabled={isBusy}
          onPress={() =>
            perform(() => resolveReport(report, 'remove'), { question, done: 'Removed.' })
          }
        />
      </Row>
    </Card>
  );
}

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
