import { useNavigation } from '@react-navigation/native';
import type { Message } from '@wlc/domain';
import type { ReactElement } from 'react';
import { Avatar } from '../../components/common/Avatar.tsx';
import { Button, IconButton } from '../../components/common/Button.tsx';
import { Column, Row } from '../../components/common/Layout.tsx';
import { PersonName } from '../../components/common/PersonName.tsx';
import { Text } from '../../components/common/Text.tsx';
import { Thumbnail } from '../../components/photos/Thumbnail.tsx';
import { deleteAction } from '../../hooks/useAction.ts';
import { useAnnouncement } from '../../hooks/useAnnouncement.ts';
import { reportAction } from '../../hooks/useReports.ts';
import { ChatRoom, type Outgoing } from '../../services/chat/room.ts';
import { showMenu, type MenuAction } from '../../store/overlays.ts';
import { RADIUS, SPACE } from '../../theme/scales.ts';
import { themedStyles } from '../../theme/theme.ts';
import { formatMoment } from '../../wording/dates.ts';

export function MessageBubble({
  message,
  isMine,
  isByCreator,
  room,
}: {
  message: Message;
  isMine: boolean;
  isByCreator: boolean;
  room: ChatRoom;
}): ReactElement {
  const styles = useStyles();
  const { id, sender, text, imageKey, deleted } = message;
  const { navigate } = useNavigation();
  const other = isMine || deleted ? null : sender;
  const actions: MenuAction[] = other
    ? [
        {
          label: 'View profile',
          icon: 'account-outline',
          run: () => navigate('Member', { id: other.id }),
        },
        reportAction('message', id),
      ]
    : [deleteAction('message', () => room.deleteMessage(id))];
  return (
    <Row top gap="xs" style={isMine && styles.reversed}>
      {other && <Avatar person={other} size={32} />}
      <Column gap="xs" style={[styles.bubble, isMine && styles.mine]}>
        <Row wrap gap="none" style={styles.heading}>
          {other && <PersonName person={other} isCreator={isByCreator} variant="chip" />}
          <Text variant="chip" color="secondary">
            {isMine && !deleted ? 'You · ' : ''}
            {formatMoment(message.createdAt)}
          </Text>
        </Row>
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
          onPress={() => showMenu(text || 'Image', actions)}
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
  heading: { columnGap: SPACE.sm },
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
