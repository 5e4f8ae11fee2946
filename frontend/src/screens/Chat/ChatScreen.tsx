import { cleanText, statusOn, TEXT_LIMITS } from '@wlc/domain';
import { useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { Button, IconButton } from '../../components/common/Button.tsx';
import { Row } from '../../components/common/Layout.tsx';
import { Screen } from '../../components/common/Screen.tsx';
import { ScrollPage, Spacer } from '../../components/common/Scrolling.tsx';
import { EmptyState, Waiting } from '../../components/common/States.tsx';
import { Text } from '../../components/common/Text.tsx';
import { Composer } from '../../components/forms/Composer.tsx';
import { PickerProblem } from '../../components/photos/PickerProblem.tsx';
import { Thumbnail } from '../../components/photos/Thumbnail.tsx';
import { useAccount } from '../../hooks/useAccount.ts';
import { useChallenge } from '../../hooks/useChallenges.ts';
import { useChat } from '../../hooks/useChat.ts';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.ts';
import { usePhotoPicker } from '../../hooks/usePhotoPicker.ts';
import { useToday } from '../../hooks/useToday.ts';
import type { ScreenProps } from '../../routes.ts';
import { ChatRoom } from '../../services/chat/room.ts';
import { isForbiddenOrNotFound } from '../../services/failures.ts';
import type { LocalPhoto } from '../../services/photos/types.ts';
import { SPACE } from '../../theme/scales.ts';
import { MessageBubble, OutgoingBubble } from './Bubble.tsx';

function ChatComposer({ room, onSend }: { room: ChatRoom; onSend: () => void }): ReactElement {
  const [text, setText] = useState('');
  const [photo, setPhoto] = useState<LocalPhoto>();
  const picker = usePhotoPicker(1, ([picked]) => setPhoto(picked));
  const hasInput = cleanText(text) !== '' || photo !== undefined;
  useLeaveGuard(hasInput);

  function send(): void {
    void room.send(cleanText(text), photo);
    onSend();
    setText('');
    setPhoto(undefined);
  }
  return (
    <>
      <PickerProblem picker={picker} />
      {photo && (
        <Row>
          <Thumbnail photo={photo} label="Image to send" />
          <Button kind="quiet" label="Remove image" onPress={() => setPhoto(undefined)} />
        </Row>
      )}
      <Composer
        label="Message"
        text={text}
        limit={TEXT_LIMITS.message}
        canSend={hasInput}
        onChange={setText}
        onSend={send}
      >
        <IconButton
          icon="image-outline"
          color="secondary"
          label="Add an image"
          onPress={() => picker.pick('gallery')}
        />
      </Composer>
    </>
  );
}

export function ChatScreen({ route }: ScreenProps<'Chat'>): ReactElement {
  const { id } = route.params;
  const myId = useAccount().id;
  const challenge = useChallenge(id).data;
  const today = useToday(challenge);
  const { room, messages, outgoing, error } = useChat(id);
  const rows = [...outgoing, ...(messages ?? [])];
  const list = useRef<FlatList<(typeof rows)[number]>>(null);
  const hasEnded = challenge !== undefined && statusOn(challenge, today) === 'ended';
  const footer = hasEnded ? (
    <Text variant="caption" centred>
      This challenge has ended, so its chat is read-only.
    </Text>
  ) : (
    <ChatComposer
      room={room}
      onSend={() => list.current?.scrollToOffset({ offset: 0, animated: false })}
    />
  );

  return (
    <Screen title={challenge?.title ?? 'Chat'} footer={!isForbiddenOrNotFound(error) && footer}>
      {rows.length === 0 ? (
        <ScrollPage>
          {messages ? (
            <EmptyState
              icon="chat-outline"
              title="No messages yet"
              line="Only participants can read what is written here."
            />
          ) : (
            <Waiting on={{ error, refetch: () => room.connect() }} />
          )}
        </ScrollPage>
      ) : (
        <FlatList
          ref={list}
          inverted
          tabIndex={0}
          data={rows}
          ItemSeparatorComponent={Spacer}
          keyExtractor={row => row.id}
          renderItem={({ item }) =>
            'seq' in item ? (
              <MessageBubble
                message={item}
                isMine={item.senderId === myId}
                isByCreator={item.senderId === challenge?.creatorId}
                room={room}
              />
            ) : (
              <OutgoingBubble message={item} room={room} />
            )
          }
          onEndReached={() => void room.loadOlder()}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { padding: SPACE.lg } });
