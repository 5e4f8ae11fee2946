import type { Participant } from '@wlc/domain';
import { perform } from '../../hooks/useAction.ts';
import { changeParticipant } from '../../hooks/useChallenges.ts';
import type { MenuAction } from '../../store/overlays.ts';
import { nameOf } from '../../wording/people.ts';

interface Subject {
  challengeId: string;
  participant: Participant;
  hasEnded: boolean;
}

export function readmitAction({ challengeId, participant, hasEnded }: Subject): MenuAction {
  const name = nameOf(participant);
  const icon = 'account-check-outline';
  const question = {
    title: `Readmit ${name}?`,
    message:
      'The challenge has ended, so this puts them straight back in the results, unless they had left before they were removed.',
    icon,
    confirm: 'Readmit',
  } as const;
  return {
    label: 'Readmit',
    icon,
    run: () =>
      perform(
        () => changeParticipant('readmitParticipant', challengeId, participant.userId),
        hasEnded
          ? { question, done: `${name} has been readmitted.` }
          : { done: `${name} may join again.` },
      ),
  };
}

function effectOfRemoval({ participant, hasEnded }: Subject): string {
  if (participant.state === 'left') {
    return hasEnded
      ? 'They have left, and stay out of the results.'
      : 'They have left, and cannot rejoin until you readmit them.';
  }
  return hasEnded
    ? 'They drop out of the results and the chat until you readmit them.'
    : 'They drop off the leaderboard and the chat, and cannot rejoin until you readmit them.';
}

export function removeAction(subject: Subject): MenuAction {
  const { challengeId, participant } = subject;
  const name = nameOf(participant);
  const icon = 'account-remove-outline';
  const question = {
    title: `Remove ${name}?`,
    message: effectOfRemoval(subject),
    icon,
    confirm: 'Remove',
    destructive: true,
  } as const;
  return {
    label: 'Remove',
    icon,
    destructive: true,
    run: () =>
      perform(() => changeParticipant('removeParticipant', challengeId, participant.userId), {
        question,
        done: `${name} has been removed.`,
      }),
  };
}
