import { cleanText, TEXT_LIMITS, type Post } from '@wlc/domain';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/common/Button.tsx';
import { Card } from '../../components/common/Card.tsx';
import { SectionTitle } from '../../components/common/Rows.tsx';
import { Screen } from '../../components/common/Screen.tsx';
import { PagedList } from '../../components/common/Scrolling.tsx';
import { Text } from '../../components/common/Text.tsx';
import { WaitingScreen } from '../../components/common/WaitingScreen.tsx';
import { Composer } from '../../components/forms/Composer.tsx';
import { Byline } from '../../components/posts/Byline.tsx';
import { PostCard } from '../../components/posts/PostCard.tsx';
import { useAccount } from '../../hooks/useAccount.ts';
import { deleteAction, useAction } from '../../hooks/useAction.ts';
import { setMembership, useGroup } from '../../hooks/useGroups.ts';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.ts';
import { addComment, deleteComment, useComments, usePost } from '../../hooks/usePosts.ts';
import { reportAction } from '../../hooks/useReports.ts';
import type { ScreenProps } from '../../navigation/routes.ts';
import { newId } from '../../services/ids.ts';
import { formatMoment } from '../../wording/dates.ts';
import { countOf } from '../../wording/numbers.ts';

function CommentComposer({ postId }: { postId: string }): ReactElement {
  // The id changes with the text, so that only sending the same comment again is a replay.
  const [draft, setDraft] = useState({ id: '', text: '' });
  const action = useAction();
  const hasText = cleanText(draft.text) !== '';
  useLeaveGuard(hasText);
  async function send(): Promise<void> {
    await addComment(postId, draft);
    setDraft(latest => (latest === draft ? { id: '', text: '' } : latest));
  }
  return (
    <Composer
      label="Comment"
      text={draft.text}
      limit={TEXT_LIMITS.comment}
      canSend={hasText && !action.isBusy}
      onChange={text => setDraft({ id: newId(), text })}
      onSend={() => action.perform(send)}
    />
  );
}

function CommentFooter({ post }: { post: Post }): ReactElement {
  const action = useAction();
  return useGroup(post.groupId).data?.joined === false ? (
    <Button
      label="Join the group to comment"
      busy={action.isBusy}
      onPress={() => action.perform(() => setMembership(post.groupId, true))}
    />
  ) : (
    <CommentComposer postId={post.id} />
  );
}

export function PostScreen({ route }: ScreenProps<'Post'>): ReactElement {
  const post = usePost(route.params.id);
  const comments = useComments(route.params.id);
  const myId = useAccount().id;
  if (!post.data) {
    return <WaitingScreen title="Post" on={post} />;
  }
  return (
    <Screen title="Post" footer={<CommentFooter post={post.data} />}>
      <PagedList
        pages={comments}
        keyOf={({ id }) => id}
        header={
          <>
            <PostCard post={post.data} whole />
            <SectionTitle title={countOf(post.data.commentCount, 'comment')} />
          </>
        }
        render={({ id, author, text, createdAt }) => (
          <Card>
            <Byline
              person={author}
              detail={formatMoment(createdAt)}
              menu={{
                title: text,
                actions: [
                  author.id === myId
                    ? deleteAction('comment', () => deleteComment(id))
                    : reportAction('comment', id),
                ],
              }}
            />
            <Text selectable>{text}</Text>
          </Card>
        )}
      />
    </Screen>
  );
}
