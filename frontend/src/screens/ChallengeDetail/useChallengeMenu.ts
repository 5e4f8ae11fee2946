import { useNavigation } from '@react-navigation/native';
import { managesChallenge } from '@wlc/domain';
import { useAccount } from '../../hooks/useAccount.ts';
import { deleteAction, perform } from '../../hooks/useAction.ts';
import { changeChallenge, exportResults } from '../../hooks/useChallenges.ts';
import { reportAction } from '../../hooks/useReports.ts';
import { deleteChallenge } from '../../services/challengeEditing.ts';
import type { ChallengeProgress } from '../../services/challengeProgress.ts';
import { showToast, type MenuAction } from '../../store/overlays.ts';

export function useChallengeMenu({ challenge, status }: ChallengeProgress): MenuAction[] {
  const { navigate, goBack } = useNavigation();
  const { id, featured, visibility } = challenge;
  const account = useAccount();
  const isManager = managesChallenge(challenge, account);
  const isPublic = visibility === 'public';

  async function saveResults(): Promise<void> {
    if ((await exportResults(challenge)) === 'downloaded') {
      showToast('The results are in your downloads.');
    }
  }
  const newCode = {
    title: 'Replace the invite code?',
    message: 'The old code stops working. Those who have joined stay.',
    icon: 'refresh',
    confirm: 'Replace',
  } as const;

  const actions: (MenuAction | false)[] = [
    {
      label: 'Participants',
      icon: 'account-multiple-outline',
      run: () => navigate('Participants', { id }),
    },
    isManager && {
      label: 'Review proofs',
      icon: 'check-decagram-outline',
      run: () => navigate('ValidationQueue', { challengeId: id }),
    },
    isManager &&
      status === 'scheduled' && {
        label: 'Edit',
        icon: 'pencil-outline',
        run: () => navigate('ChallengeEditor', { editId: id }),
      },
    isManager &&
      isPublic &&
      !featured && {
        label: 'Feature it',
        icon: 'star-outline',
        run: () =>
          perform(() => changeChallenge('featureChallenge', id), {
            done: 'It is now its month’s featured challenge.',
          }),
      },
    isManager &&
      !isPublic &&
      status !== 'ended' && {
        label: 'Replace invite code',
        icon: 'refresh',
        run: () =>
          perform(() => changeChallenge('replaceInviteCode', id), {
            question: newCode,
            done: 'The code has been replaced.',
          }),
      },
    isManager && {
      label: 'Copy as a new challenge',
      icon: 'content-duplicate',
      run: () => navigate('ChallengeEditor', { copyId: id }),
    },
    isManager &&
      status !== 'scheduled' && {
        label: 'Export results (CSV)',
        icon: 'file-delimited-outline',
        run: () => perform(saveResults),
      },
    challenge.creatorId !== account.id && reportAction('challenge', id),
    isManager && deleteAction('challenge', () => deleteChallenge(id).then(goBack)),
  ];
  return actions.filter(action => action !== false);
}
