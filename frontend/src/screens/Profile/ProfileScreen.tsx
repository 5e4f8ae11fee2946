import { useNavigation } from '@react-navigation/native';
import type { Account } from '@wlc/domain';
import type { ReactElement } from 'react';
import { Avatar } from '../../components/common/Avatar.tsx';
import { Button } from '../../components/common/Button.tsx';
import { Card } from '../../components/common/Card.tsx';
import { Column, Row } from '../../components/common/Layout.tsx';
import { Notice } from '../../components/common/Notice.tsx';
import { PersonName } from '../../components/common/PersonName.tsx';
import { Figure, LinkRow, SectionTitle } from '../../components/common/Rows.tsx';
import { Screen } from '../../components/common/Screen.tsx';
import { ScrollPage } from '../../components/common/Scrolling.tsx';
import { Text } from '../../components/common/Text.tsx';
import { Badges } from '../../components/profile/Badges.tsx';
import { LevelBar } from '../../components/profile/LevelBar.tsx';
import { useAccount, useAccountRefresh } from '../../hooks/useAccount.ts';
import { perform } from '../../hooks/useAction.ts';
import { copyText } from '../../device/sharing';
import { signOut } from '../../services/account/signOut.ts';
import { useOutbox } from '../../store/outbox.ts';
import { countOf, formatNumber } from '../../wording/numbers.ts';

function Summary({ account }: { account: Account }): ReactElement {
  const { navigate } = useNavigation();
  return (
    <Card>
      <Row gap="lg">
        <Avatar person={account} size={80} />
        <Column gap="none" grow>
          <PersonName person={account} variant="title" />
          <Text variant="caption">{account.email}</Text>
        </Column>
      </Row>
      {account.goal !== null && <Notice icon="flag-outline" text={account.goal} />}
      <Row top>
        <Figure value={formatNumber(account.points)} label="Points" />
        <Figure value={String(account.level)} label="Level" />
      </Row>
      <LevelBar points={account.points} />
      <Button
        kind="plain"
        icon="pencil-outline"
        label="Edit profile"
        onPress={() => navigate('EditProfile')}
      />
    </Card>
  );
}

function confirmSignOut(): Promise<boolean> {
  const { items, unreadable } = useOutbox.getState();
  const unsent = items.length + unreadable.length;
  const message =
    unsent > 0
      ? `${countOf(unsent, 'item has', 'items have')} not been sent. What is unsent stays on this device, and goes when you sign in here again.`
      : 'You can sign in again at any time.';
  return perform(signOut, {
    question: { title: 'Sign out?', message, icon: 'logout', confirm: 'Sign out' },
  });
}

export function ProfileScreen(): ReactElement {
  const { navigate } = useNavigation();
  const account = useAccount();
  const { id } = account;
  return (
    <Screen title="Profile" subtitle="Your progress and settings">
      <ScrollPage onRefresh={useAccountRefresh()}>
        <Summary account={account} />
        <SectionTitle title="Badges" />
        <Badges earned={account.badges} withLocked />
        <Card>
          <LinkRow
            icon="post-outline"
            label="My posts"
            onPress={() => navigate('Member', { id })}
          />
          {account.role === 'moderator' && (
            <LinkRow
              icon="shield-check-outline"
              label="Moderator mode"
              onPress={() => navigate('Moderator')}
            />
          )}
        </Card>
        <SectionTitle title="Settings" />
        <Card>
          <LinkRow
            icon="bell-outline"
            label="Notifications"
            onPress={() => navigate('Notifications')}
          />
          <LinkRow
            icon="account-cancel-outline"
            label="Blocked members"
            onPress={() => navigate('Blocked')}
          />
          <LinkRow
            icon="email-outline"
            label="Change e-mail"
            onPress={() => navigate('ChangeEmail')}
          />
          <LinkRow
            icon="key-outline"
            label="Change password"
            onPress={() => navigate('ChangePassword')}
          />
          <LinkRow
            icon="identifier"
            label="Account id"
            detail={id}
            endIcon="content-copy"
            onPress={() => perform(() => copyText(id), { done: 'Account id copied.' })}
          />
          <LinkRow
            destructive
            icon="account-remove-outline"
            label="Delete account"
            onPress={() => navigate('DeleteAccount')}
          />
          <LinkRow icon="logout" label="Sign out" endIcon={null} onPress={confirmSignOut} />
        </Card>
      </ScrollPage>
    </Screen>
  );
}
