import { useState, type ReactElement } from 'react';
import { Button } from '../../components/common/Button.tsx';
import { Segments } from '../../components/common/Choices.tsx';
import { Notice } from '../../components/common/Notice.tsx';
import { AuthCard } from '../../components/profile/AuthCard.tsx';
import { useSignOutReason } from '../../hooks/useAccount.ts';
import { useAnnouncement } from '../../hooks/useAnnouncement.ts';
import { useAuth } from '../../store/auth.ts';
import { SignInForm } from './SignInForm.tsx';
import { ResetForm } from './ResetForm.tsx';

export function WelcomeScreen(): ReactElement {
  const [view, setView] = useState<'signIn' | 'signUp' | 'reset'>('signIn');
  const [typed] = useState(() => ({
    email: useAuth.getState().signedOutByServer?.email ?? '',
    password: '',
  }));
  const signOutReason = useSignOutReason();
  useAnnouncement(signOutReason);
  return view === 'reset' ? (
    <AuthCard
      title="Reset your password"
      line="You need a one-time code from whoever runs this community."
    >
      <ResetForm typed={typed} onLeave={() => setView('signIn')} />
    </AuthCard>
  ) : (
    <AuthCard title="Weight Loss Community" line="Healthy habits, one month at a time, together.">
      {signOutReason !== undefined && <Notice text={signOutReason} />}
      <Segments
        label="Account"
        value={view}
        onChange={setView}
        options={[
          { value: 'signIn', label: 'Sign in' },
          { value: 'signUp', label: 'Sign up' },
        ]}
      />
      <SignInForm key={view} way={view} typed={typed} />
      {view === 'signIn' && (
        <Button kind="quiet" label="Forgot your password?" onPress={() => setView('reset')} />
      )}
    </AuthCard>
  );
}
