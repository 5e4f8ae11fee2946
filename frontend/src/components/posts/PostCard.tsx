import { useNavigation } from '@react-navigation/native';
import { REPORTS_TO_HIDE_A_POST, type Post } from '@wlc/domain';
import type { ReactElement } from 'react';
import { useAccount } from '../../hooks/useAccount.ts';
import { deleteAction, useAction } from '../../hooks/useAction.ts';
import { deletePost, setLike } from '../../hooks/usePosts.ts';
import { actionsOnOthers } from '../../hooks/useReports.ts';
import type { MenuAction } from '../../store/overlays.ts';
import { formatMoment } from '../../wording/dates.ts';
import { countOf } from '../../wording/numbers.ts';
import { Button } from '../common/Button.tsx';
import { Card } from '../common/Card.tsx';
import { Column, Row } from '../common/Layout.tsx';
import { Notice } from '../common/Notice.tsx';
import { Text } from '../common/Text.tsx';
import { Touchable } from '../common/Touchable.tsx';
import { Byline } from './Byline.tsx';
import { PhotoStrip } from './PhotoStrip.tsx';

const FOLDED_LINES = 3;

/** A post's text is folded in a feed; `whole` is for the post's own screen. */
export function PostCard({ post, whole }: { post: Post; whole?: boolean }): ReactElement {
  const { navigate, goBack } = useNavigation();
  const { perform, isBusy } = useAction();
  const { id, groupId, title, liked } = post;
  const open = (): void => navigate('Post', { id });
  const account = useAccount();
  const remove = (): Promise<unknown> => deletePost(id).then(() => whole && goBack());
  const actions: MenuAction[] =
    post.authorId === account.id
      ? [
          {
            label: 'Edit',
            icon: 'pencil-outline',
            run: () => navigate('PostEditor', { groupId, postId: id }),
          },
          deleteAction('post', remove),
        ]
      : actionsOnOthers(account, 'post', id, remove);
  const words = (
    <Column gap="xs">
      <Text variant="cardTitle">{title}</Text>
      <Text selectable={whole} numberOfLines={whole ? undefined : FOLDED_LINES}>
        {post.description}
      </Text>
    </Column>
  );
  return (
    <Card>
      <Byline
        person={post.author}
        detail={`${formatMoment(post.createdAt)}${post.editedAt ? ' · edited' : ''}`}
        menu={{ title, actions }}
      />
      {post.hidden && (
        <Notice
          tone="warning"
          icon="eye-off-outline"
          text={`Hidden from others, because ${REPORTS_TO_HIDE_A_POST} people reported it. A moderator will take a look.`}
        />
      )}
      {whole ? words : <Touchable onPress={open}>{words}</Touchable>}
      <PhotoStrip keys={post.imageKeys} />
      <Row wrap>
        <Button
          kind="quiet"
          role="checkbox"
          aria-checked={liked}
          icon={liked ? 'heart' : 'heart-outline'}
          label={countOf(post.likeCount, 'like')}
          busy={isBusy}
          onPress={() => perform(() => setLike(post, !liked))}
        />
        {!whole && (
          <Button
            kind="quiet"
            icon="comment-outline"
            label={countOf(post.commentCount, 'comment')}
            onPress={open}
          />
        )}
      </Row>
    </Card>
  );
}
