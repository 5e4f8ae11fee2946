import { cleanText, TEXT_LIMITS, type Comment, type Post } from '@wlc/domain';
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

interface FooterProps {
  post: Post;
  onSent: (comment: Comment) => void;
}

function CommentComposer({ post, onSent }: FooterProps): ReactElement {
  const [text, setText] = useState('');
  // The id lasts until the comment is confirmed, so that sending it again makes no twin.
  const [draft] = useState(() => ({ id: newId() }));
  const action = useAction();
  const hasText = cleanText(text) !== '';
  useLeaveGuard(hasText, action);
  async function send(): Promise<void> {
    onSent(await addComment(post.id, draft, text));
    setText(latest => (latest === text ? '' : latest));
  }
  return (
    <Composer
      label="Comment"
      text={text}
      limit={TEXT_LIMITS.comment}
      canSend={hasText && !action.isBusy}
      onChange={setText}
      onSend={() => action.perform(send)}
    />
  );
}

function CommentFooter(props: FooterProps): ReactElement {
  const action = useAction();
  const group = useGroup(props.post.groupId).data;
  return group?.joined === false ? (
    <Button
      label="Join the group to comment"
      busy={action.isBusy}
      onPress={() => action.perform(() => setMembership(group, true))}
    />
  ) : (
    <CommentComposer {...props} />
  );
}

export function PostScreen({ route }: ScreenProps<'Post'>): ReactElement {
  const post = usePost(route.params.id);
  const comments = useComments(route.params.id);
  const myId = useAccount().id;
  // Comments sent from here head the list, whose end may be many pages away.
  const [sent, setSent] = useState<Comment[]>([]);
  const others = comments.data?.filter(({ id }) => !sent.some(mine => mine.id === id));
  async function remove(id: string): Promise<void> {
    await deleteComment(id);
    setSent(mine => mine.filter(comment => comment.id !== id));
  }
  if (!post.data) {
    return <WaitingScreen title="Post" on={post} />;
  }
  return (
    <Screen
      title="Post"
      footer={
        <CommentFooter post={post.data} onSent={comment => setSent(mine => [comment, ...mine])} />
      }
    >
      <PagedList
        pages={{ ...comments, data: sent.length > 0 ? [...sent, ...(others ?? [])] : others }}
        revealedFirstRow={sent[0]?.id}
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
                    ? deleteAction('comment', () => remove(id))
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
