import { mediaUrl, type Decision, type ReviewItem } from '@wlc/domain';
import { useEffect, useState, type ReactElement } from 'react';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { Button, IconButton } from '../../components/common/Button.tsx';
import { Card } from '../../components/common/Card.tsx';
import { Column, Row } from '../../components/common/Layout.tsx';
import { Fact } from '../../components/common/Rows.tsx';
import { Screen } from '../../components/common/Screen.tsx';
import { Spacer } from '../../components/common/Scrolling.tsx';
import { Text } from '../../components/common/Text.tsx';
import { Thumbnail } from '../../components/photos/Thumbnail.tsx';
import { ZoomablePhoto } from '../../components/photos/ZoomablePhoto.tsx';
import { Flags } from '../../components/review/Flags.tsx';
import { MemberLink } from '../../components/review/MemberLink.tsx';
import { askToReject } from '../../components/review/rejecting.ts';
import { UndoBar } from '../../components/review/UndoBar.tsx';
import { perform } from '../../hooks/useAction.ts';
import { decide, undoDecisions } from '../../services/heldDecisions.ts';
import { HAS_KEYS, useKeys } from '../../hooks/useKeys';
import { useEarlierProofs } from '../../hooks/useReviews.ts';
import { prefetchImages } from '../../services/photos/imageCache';
import { waitsForBeingLate } from '../../services/lateBatches.ts';
import { DOUBLE_TAP_MS } from '../../store/lastTap.ts';
import { SPACE } from '../../theme/scales.ts';
import { formatDay, formatMoment } from '../../wording/dates.ts';
import { countOf } from '../../wording/numbers.ts';
import { nameOf } from '../../wording/people.ts';
import { describeMissingPhoto } from '../../wording/proofs.ts';

const PREFETCHED = 3;

function EarlierProofs({ entryId }: { entryId: string }): ReactElement {
  const { data, error, loadMore } = useEarlierProofs(entryId);
  return (
    <Column gap="sm">
      <Text variant="caption">
        {data?.length === 0
          ? 'No earlier photo in this challenge'
          : error
            ? 'Their earlier proofs did not load'
            : 'Their earlier proofs'}
      </Text>
      <FlatList
        horizontal
        data={data}
        keyExtractor={({ id }) => id}
        onEndReached={loadMore}
        ItemSeparatorComponent={Spacer}
        renderItem={({ item: { photoKey, dayDate, status } }) => (
          <Column gap="none" centred>
            <Thumbnail
              photo={{ key: photoKey ?? '' }}
              label={`Proof of ${formatDay(dayDate)}, ${status}`}
              size={{ width: 72, height: 72 }}
            />
            <Text variant="chip" color="secondary">
              {formatDay(dayDate)}
            </Text>
            {status === 'rejected' && (
              <Text variant="chip" color="danger">
                rejected
              </Text>
            )}
          </Column>
        )}
      />
    </Column>
  );
}

/** With no photo to look at, the reviewer needs to know why the entry is here at all. */
function WhyItWaits({ item }: { item: ReviewItem }): ReactElement {
  const why = waitsForBeingLate(item)
    ? 'It arrived more than 48 hours after its day.'
    : item.resubmitOf !== null && 'It answers a rejection, which their month shows.';
  return (
    <Fact icon="image-off-outline" text={`${describeMissingPhoto(item)}. ${why || ''}`.trim()} />
  );
}

interface Props {
  items: ReviewItem[];
  item: ReviewItem;
  /** With no proof, closes the view. */
  onShow: (item: ReviewItem | undefined) => void;
}

export function FullView({ items, item, onShow }: Props): ReactElement {
  const [loadedId, setLoadedId] = useState<string>();
  const { id, member, activity, challenge, note, photoKey } = item;
  const index = items.indexOf(item);
  const [previous, next] = [items[index - 1], items[index + 1]];
  // The second press of a doubled key must not approve the proof that has just appeared.
  const [settledId, setSettledId] = useState(id);
  useEffect(() => {
    const timer = setTimeout(() => setSettledId(id), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [id]);
  const hasBeenSeen = (photoKey === null || loadedId === id) && settledId === id;

  const upcoming = items
    .slice(index + 1, index + 1 + PREFETCHED)
    .flatMap(({ photoKey: key }) => (key === null ? [] : mediaUrl(key)))
    .join();
  useEffect(() => prefetchImages(upcoming.split(',').filter(Boolean)), [upcoming]);

  function settle(status: Decision['status'], reason?: string): void {
    decide([item], { status, reason });
    onShow(next ?? previous);
  }
  const approve = (): unknown => hasBeenSeen && perform(async () => settle('approved'));
  const reject = (): void => askToReject(item, reason => settle('rejected', reason));
  useKeys({
    a: approve,
    r: reject,
    u: undoDecisions,
    escape: () => onShow(undefined),
    arrowleft: () => previous && onShow(previous),
    arrowright: () => next && onShow(next),
  });

  return (
    <Screen
      wide
      title={nameOf(member)}
      onBack={() => onShow(undefined)}
      actions={
        <Row gap="none">
          <IconButton
            repeatable
            icon="chevron-left"
            label="Previous proof"
            disabled={!previous}
            onPress={() => onShow(previous)}
          />
          <IconButton
            repeatable
            icon="chevron-right"
            label="Next proof"
            disabled={!next}
            onPress={() => onShow(next)}
          />
        </Row>
      }
      footer={
        <>
          <UndoBar />
          <Row>
            <Button kind="danger" flex={1} label="Reject" onPress={reject} />
            <Button
              flex={2}
              icon="check"
              label="Approve"
              disabled={!hasBeenSeen}
              onPress={approve}
            />
          </Row>
          {HAS_KEYS && (
            <Text variant="caption" centred>
              Keys: A approve, R reject, U undo, ← → move
            </Text>
          )}
        </>
      }
    >
      {photoKey !== null && (
        <ZoomablePhoto
          key={id}
          photoKey={photoKey}
          label={`${nameOf(member)}'s proof`}
          onLoad={() => setLoadedId(id)}
        />
      )}
      <ScrollView
        tabIndex={0}
        style={photoKey !== null && styles.underPhoto}
        contentContainerStyle={styles.factList}
      >
        <Column gap="none">
          <Text variant="cardTitle">
            {activity.name} · {formatDay(item.dayDate)}
          </Text>
          <Text variant="caption">
            {countOf(activity.points, 'point')} · received {formatMoment(item.createdAt)}
          </Text>
        </Column>
        <Flags flags={item.flags} />
        {photoKey === null && <WhyItWaits item={item} />}
        {note !== null &&
          (photoKey === null ? (
            <Card>
              <Text>{note}</Text>
            </Card>
          ) : (
            <Text>{note}</Text>
          ))}
        <MemberLink member={member} challenge={challenge} />
        {photoKey !== null && <EarlierProofs entryId={id} />}
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  underPhoto: { flexGrow: 0, maxHeight: '45%' },
  factList: { padding: SPACE.lg, gap: SPACE.sm },
});
