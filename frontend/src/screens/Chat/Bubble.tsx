import type { Message } from '@wlc/domain';
import type { ReactElement } from 'react';
import { Avatar } from '../../components/common/Avatar.tsx';
import { Button, IconButton } from '../../components/common/Button.tsx';
import { Column, Row } from '../../components/common/Layout.tsx';
import { Text } from '../../components/common/Text.tsx';
import { Thumbnail } from '../../components/photos/Thumbnail.tsx';
import { deleteAction } from '../../hooks/useAction.ts';
import { useAnnouncement } from '../../hooks/useAnnouncement.ts';
import { reportAction } from '../../hooks/useReports.ts';
import { ChatRoom, type Outgoing } from '../../services/chat/room.ts';
import { showMenu } from '../../store/overlays.ts';
import { RADIUS, SPACE } from '../../theme/scales.ts';
import { themedStyles } from '../../theme/theme.ts';
import { formatMoment } from '../../wording/dates.ts';
import { nameOf } from '../../wording/people.ts';

export function MessageBubble({
  message,
  isMine,
  room,
}: {
  message: Message;
  isMine: boolean;
  room: ChatRoom;
}): ReactElement {
  const styles = useStyles();
  const { id, sender, text, imageKey, deleted } = message;
  const action = isMine
    ? deleteAction('message', () => room.deleteMessage(id))
    : reportAction('message', id);
  const name = isMine ? 'You' : sender && nameOf(sender);
  return (
    <Row top gap="xs" style={isMine && styles.reversed}>
      {!isMine && sender && !deleted && <Avatar person={sender} size={32} />}
      <Column gap="xs" style={[styles.bubble, isMine && styles.mine]}>
        <Text variant="chip" color="secondary">
          {deleted ? '' : `${name} · `}
          {formatMoment(message.createdAt)}
        </Text>
        {imageKey !== null && (
          <Thumbnail photo={{ key: imageKey }} label="Image" size={{ width: 180, height: 180 }} />
        )}
        {text !== '' && (
          <Text selectable color={deleted ? 'secondary' : 'text'}>
            {text}
          </Text>
        )}
      </Column>
      {!deleted && (
        <IconButton
          icon="dots-vertical"
          color="secondary"
          label={`Options: ${text || 'image'}`}
          onPress={() => showMenu(text || 'Image', [action])}
        />
      )}
    </Row>
  );
}

export function OutgoingBubble({
  message,
  room,
}: {
  message: Outgoing;
  room: ChatRoom;
}): ReactElement {
  const styles = useStyles();
  const { text, photo, failure, isInDoubt } = message;
  useAnnouncement(failure !== null && `Message${isInDoubt ? '' : ' failed'}: ${failure}`);
  return (
    <Column gap="none" style={styles.outgoing}>
      <Column gap="xs" style={[styles.bubble, styles.mine]}>
        {photo && <Thumbnail photo={photo} label="Image" />}
        {text !== '' && <Text selectable>{text}</Text>}
        <Text variant="chip" color={failure === null ? 'secondary' : 'danger'}>
          {failure === null ? 'Sending' : `${isInDoubt ? '' : 'Failed: '}${failure}`}
        </Text>
      </Column>
      {failure !== null && (
        <Row>
          <Button kind="quiet" label="Discard" onPress={() => room.discard(message)} />
          <Button kind="quiet" icon="refresh" label="Retry" onPress={() => room.retry(message)} />
        </Row>
      )}
    </Column>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  reversed: { flexDirection: 'row-reverse' },
  outgoing: { alignItems: 'flex-end' },
  bubble: {
    flexShrink: 1,
    maxWidth: '85%',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  mine: { backgroundColor: colors.accentTint },
}));
