import type { OpenReport, ReportedItem } from '@wlc/domain';
import type { ReactElement } from 'react';
import { Button } from '../../components/common/Button.tsx';
import { Card } from '../../components/common/Card.tsx';
import { Column, Row } from '../../components/common/Layout.tsx';
import { Pill } from '../../components/common/Pill.tsx';
import { Fact } from '../../components/common/Rows.tsx';
import { Text } from '../../components/common/Text.tsx';
import { Byline } from '../../components/posts/Byline.tsx';
import { PhotoStrip } from '../../components/posts/PhotoStrip.tsx';
import { useAction } from '../../hooks/useAction.ts';
import { removalQuestion, resolveReport } from '../../hooks/useReports.ts';
import { formatMoment } from '../../wording/dates.ts';
import { countOf } from '../../wording/numbers.ts';
import { REPORTED_KINDS } from '../../wording/reports.ts';
import { Reporters } from './Reporters.tsx';

function Version({ item, label }: { item: ReportedItem; label?: string }): ReactElement {
  // Only a profile can have nothing to show.
  const isBlank = item.title === null && item.text === '' && item.imageKeys.length === 0;
  return (
    <Column gap="xs">
      {label !== undefined && (
        <Text variant="chip" color="secondary">
          {label}
        </Text>
      )}
      {item.title !== null && <Text variant="cardTitle">{item.title}</Text>}
      {item.text !== '' && <Text>{item.text}</Text>}
      <PhotoStrip keys={item.imageKeys} />
      {isBlank && <Text color="secondary">No name or avatar</Text>}
    </Column>
  );
}

/** One reported item, with all its open reports. */
export function ReportCard({ report }: { report: OpenReport }): ReactElement {
  const { targetType, createdAt, target, laterVersions, count } = report;
  const { perform, isBusy } = useAction();
  const { author, hidden } = laterVersions.at(-1) ?? target;
  const { noun } = REPORTED_KINDS[targetType];
  const reported = `reported ${formatMoment(createdAt)}`;
  const reasons = [...new Set([report.reason, ...report.reasons])].filter(Boolean);
  return (
    <Card>
      {author ? (
        <Byline
          person={author}
          isCreator={targetType === 'challenge'}
          detail={`Their ${noun} · ${reported}`}
        />
      ) : (
        <Text variant="caption">{`A deleted account’s ${noun} · ${reported}`}</Text>
      )}
      <Row wrap>
        <Pill tone="warning" icon="flag" label={countOf(count, 'report')} />
        {hidden && <Pill icon="eye-off-outline" label="Hidden" />}
      </Row>
      <Version item={target} label={laterVersions.length > 0 ? 'As first reported' : undefined} />
      {laterVersions.map((item, index) => (
        <Version
          key={index}
          item={item}
          label={index === laterVersions.length - 1 ? 'As it is now' : 'As reported later'}
        />
      ))}
      <Column gap="xs">
        {(reasons.length > 0 ? reasons : ['No reason was given.']).map(reason => (
          <Fact key={reason} icon="flag-outline" text={reason} />
        ))}
      </Column>
      <Reporters people={report.reporters} count={count} />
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
            perform(() => resolveReport(report, 'remove'), {
              question: removalQuestion(targetType),
              done: 'Removed.',
            })
          }
        />
      </Row>
    </Card>
  );
}
