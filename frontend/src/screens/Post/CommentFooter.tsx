import { cleanText, TEXT_LIMITS, type Comment, type Post } from '@wlc/domain';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { Button } from '../../components/common/Button.tsx';
import { Composer } from '../../components/forms/Composer.tsx';
import { useAction } from '../../hooks/useAction.ts';
import { setMembership, useGroup } from '../../hooks/useGroups.ts';
import { useLeaveGuard } from '../../hooks/useLeaveGuard.ts';
import { addComment, deleteComment } from '../../hooks/usePosts.ts';
import { newId } from '../../services/ids.ts';
import { ask } from '../../store/overlays.ts';

interface Props {
  post: Post;
  listed: Comment[] | undefined;
  onSent: (comment: Comment) => void;
}

function askToReplace({ text }: Comment): Promise<boolean> {
  return ask({
    title: 'Replace your earlier comment?',
    message: `“${text}” did arrive. To keep both, cancel and send again.`,
    icon: 'comment-edit-outline',
    confirm: 'Replace',
  });
}

function CommentComposer({ post, listed, onSent }: Props): ReactElement {
  const [text, setText] = useState('');
  // The id lasts until the comment is confirmed or given up, so that sending it again makes no twin.
  const draftId = useRef(newId());
  const action = useAction();
  const hasText = cleanText(text) !== '';
  useLeaveGuard(hasText, action);

  function type(typed: string): void {
    setText(typed);
    if (typed === '') {
      draftId.current = newId();
      action.forgetDoubt();
    }
  }
  const clearIfArrived = useEffectEvent(() => {
    const arrived = listed?.find(({ id }) => id === draftId.current);
    if (arrived?.text === cleanText(text) && !action.isBusy) {
      onSent(arrived);
      type('');
    }
  });
  useEffect(() => clearIfArrived(), [listed, action.isBusy]);

  async function send(): Promise<void> {
    const stored = await addComment(post.id, { id: draftId.current, text });
    if (stored?.text === cleanText(text)) {
      draftId.current = newId();
      onSent(stored);
      // What was typed meanwhile stays, as the start of the next comment.
      return setText(latest =>
        latest.startsWith(text) ? latest.slice(text.length).trimStart() : latest,
      );
    }
    const replaces = !stored || (await askToReplace(stored));
    await (stored && replaces && deleteComment(stored.id));
    draftId.current = newId();
    await (replaces && send());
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
