import type { PublicProfile } from '@wlc/domain';
import { useAccount } from '../../hooks/useAccount.ts';
import { block, unblock } from '../../hooks/useBlocks.ts';
import { clearAvatar, clearName, liftSuspension, suspend } from '../../hooks/useModeration.ts';
import { reportAction } from '../../hooks/useReports.ts';
import type { MenuAction } from '../../store/overlays.ts';

function moderatorActions(member: PublicProfile): MenuAction[] {
  const actions: (MenuAction | false)[] = [
    member.displayName !== null && {
      label: 'Clear name',
      icon: 'eraser',
      run: () => clearName(member),
    },
    member.avatarUrl !== null && {
      label: 'Clear avatar',
      icon: 'image-remove-outline',
      run: () => clearAvatar(member),
    },
    member.suspension !== null && {
      label: 'Lift suspension',
      icon: 'account-check-outline',
      run: () => liftSuspension(member),
    },
    member.suspension === null &&
      !member.isModerator && {
        label: 'Suspend',
        icon: 'account-lock-outline',
        destructive: true,
        run: () => suspend(member),
      },
  ];
  return actions.filter(action => action !== false);
}

/** What can be done about someone else. */
export function useMemberMenu(member: PublicProfile): MenuAction[] {
  const isModerator = useAccount().role === 'moderator';
  return [
    reportAction('user', member.id),
    member.blocked
      ? { label: 'Unblock', icon: 'account-check-outline', run: () => unblock(member) }
      : { label: 'Block', icon: 'account-cancel-outline', run: () => block(member) },
    ...(isModerator ? moderatorActions(member) : []),
  ];
}
