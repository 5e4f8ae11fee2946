import type { PublicProfile } from '@wlc/domain';
import type { ReactElement } from 'react';
import { Avatar } from '../../components/common/Avatar.tsx';
import { IconButton } from '../../components/common/Button.tsx';
import { Column } from '../../components/common/Layout.tsx';
import { Notice } from '../../components/common/Notice.tsx';
import { PersonName } from '../../components/common/PersonName.tsx';
import { Pill } from '../../components/common/Pill.tsx';
import { Screen } from '../../components/common/Screen.tsx';
import { PagedList } from '../../components/common/Scrolling.tsx';
import { EmptyState } from '../../components/common/States.tsx';
import { WaitingScreen } from '../../components/common/WaitingScreen.tsx';
import { PostCard } from '../../components/posts/PostCard.tsx';
import { Badges } from '../../components/profile/Badges.tsx';
import { useAccount, usePublicProfile } from '../../hooks/useAccount.ts';
import { useAction } from '../../hooks/useAction.ts';
import { unblock } from '../../hooks/useBlocks.ts';
import { useFeed } from '../../hooks/usePosts.ts';
import type { ScreenProps } from '../../routes.ts';
import { showMenu } from '../../store/overlays.ts';
import { formatMoment } from '../../wording/dates.ts';
import { nameOf } from '../../wording/people.ts';
import { useMemberMenu } from './useMemberMenu.ts';

function MemberOptions({ member }: { member: PublicProfile }): ReactElement {
  const actions = useMemberMenu(member);
  return (
    <IconButton
      icon="dots-horizontal"
      label="Member options"
      onPress={() => showMenu(nameOf(member), actions)}
    />
  );
}

function Summary({ member }: { member: PublicProfile }): ReactElement {
  const { suspension, badges } = member;
  return (
    <>
      <Column centred gap="sm">
        <Avatar person={member} size={80} />
        <PersonName person={member} variant="title" centred />
        <Pill tone="info" icon="star-four-points" label={`Level ${member.level}`} />
      </Column>
      {suspension && (
        <Notice
          tone="warning"
          icon="account-lock-outline"
          text={`Suspended ${formatMoment(suspension.suspendedAt)}. Reason: ${suspension.reason}`}
        />
      )}
      {badges.length > 0 && <Badges earned={badges} />}
    </>
  );
}

export function MemberScreen({ route }: ScreenProps<'Member'>): ReactElement {
  const { id } = route.params;
  const profile = usePublicProfile(id);
  const posts = useFeed('listUserPosts', id);
  const { perform } = useAction();
  const isMe = useAccount().id === id;
  const title = isMe ? 'My posts' : 'Member';
  const { data: member } = profile;
  if (!member) {
    return <WaitingScreen title={title} on={profile} />;
  }
  return (
    <Screen title={title} actions={!isMe && <MemberOptions member={member} />}>
      <PagedList
        pages={member.blocked ? { ...posts, data: [] } : posts}
        keyOf={post => post.id}
        render={post => <PostCard post={post} />}
        header={<Summary member={member} />}
        empty={
          member.blocked ? (
            <EmptyState
              icon="account-cancel-outline"
              title="You have blocked them"
              line="Their posts, comments and messages are hidden from you."
              action={{ label: 'Unblock', onPress: () => unblock(member, perform) }}
            />
          ) : (
            <EmptyState
              icon="post-outline"
              title="No posts yet"
              line="Posts in groups appear here."
            />
          )
        }
      />
    </Screen>
  );
}
