import { cleanText, TEXT_LIMITS, type Comment, type Post } from '@wlc/domain';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { Button } from '../../components/common/Button.tsx';
import { Composer } from '../../components/forms/Composer.tsx';
import { useAction } from '../../hooks/useAction.ts';
import { setMembership, useGroup } from '../../hooks/useGroups.ts';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.ts';
import { addComment } from '../../hooks/usePosts.ts';
import { newId } from '../../services/ids.ts';

interface Props {
  post: Post;
  listed: Comment[] | undefined;
  onSent: (comment: Comment) => void;
}

function CommentComposer({ post, listed, onSent }: Props): ReactElement {
  const [text, setText] = useState('');
  // The id lasts until the comment is confirmed or given up, so that sending it again makes no twin.
  const draft = useRef({ id: newId() });
  const action = useAction();
  const hasText = cleanText(text) !== '';
  useLeaveGuard(hasText, action);

  function type(typed: string): void {
    setText(typed);
    if (typed === '') {
      draft.current = { id: newId() };
      action.forgetDoubt();
    }
  }
  const clearIfArrived = useEffectEvent(() => {
    const arrived = listed?.find(({ id }) => id === draft.current.id);
    if (arrived?.text === cleanText(text) && !action.isBusy) {
      onSent(arrived);
      type('');
    }
  });
  useEffect(() => clearIfArrived(), [listed, action.isBusy]);

  async function send(): Promise<void> {
    onSent(await addComment(post.id, draft.current, text));
    setText(latest => (latest === text ? '' : latest));
  }
  return (
    <Composer
      label="Comment"
      text={text}
      limit={TEXT_LIMITS.comment}
      canSend={hasText && !action.isBusy}
      onChange={type}
      onSend={() => action.perform(send)}
    />
  );
}

export function CommentFooter(props: Props): ReactElement {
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
