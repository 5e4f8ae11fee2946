import type { Comment } from '@wlc/domain';
import { useState, type ReactElement } from 'react';
import { Card } from '../../components/common/Card.tsx';
import { SectionTitle } from '../../components/common/Rows.tsx';
import { Screen } from '../../components/common/Screen.tsx';
import { PagedList } from '../../components/common/Scrolling.tsx';
import { Text } from '../../components/common/Text.tsx';
import { WaitingScreen } from '../../components/common/WaitingScreen.tsx';
import { Byline } from '../../components/posts/Byline.tsx';
import { PostCard } from '../../components/posts/PostCard.tsx';
import { useAccount } from '../../hooks/useAccount.ts';
import { deleteAction } from '../../hooks/useAction.ts';
import { deleteComment, useComments, usePost } from '../../hooks/usePosts.ts';
import { useWhenFetched } from '../../hooks/useQueries.ts';
import { actionsOnOthers } from '../../hooks/useReports.ts';
import type { ScreenProps } from '../../routes.ts';
import { formatMoment } from '../../wording/dates.ts';
import { countOf } from '../../wording/numbers.ts';
import { CommentFooter } from './CommentFooter.tsx';

export function PostScreen({ route }: ScreenProps<'Post'>): ReactElement {
  const post = usePost(route.params.id);
  const comments = useComments(route.params.id);
  const account = useAccount();
  // Comments sent from here head the list, whose end may be many pages away.
  const [sent, setSent] = useState<Comment[]>([]);
  // A sent comment that the whole list lacks has been deleted elsewhere.
  useWhenFetched(comments.hasMore ? undefined : comments.data, comments.updatedAt, all =>
    setSent(mine => mine.filter(({ id }) => all.some(comment => comment.id === id))),
  );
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
        <CommentFooter
          post={post.data}
          listed={comments.data}
          onSent={comment => setSent(mine => [comment, ...mine])}
        />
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
                actions:
                  author.id === account.id
                    ? [deleteAction('comment', () => remove(id))]
                    : actionsOnOthers(account, 'comment', id, () => remove(id)),
              }}
            />
            <Text selectable>{text}</Text>
          </Card>
        )}
      />
    </Screen>
  );
}
