import { useState, type ReactElement } from 'react';
import { Button } from '../../components/common/Button.tsx';
import { Segments } from '../../components/common/Choices.tsx';
import { Notice } from '../../components/common/Notice.tsx';
import { AuthCard } from '../../components/profile/AuthCard.tsx';
import { useSignOutReason } from '../../hooks/useAccount.ts';
import { useAnnouncement } from '../../hooks/useAnnouncement.ts';
import type { SuspendedSignIn } from '../../services/account/suspended.ts';
import { useAuth } from '../../store/auth.ts';
import { SignInForm } from './SignInForm.tsx';
import { ResetForm } from './ResetForm.tsx';
import { SuspendedCard } from './SuspendedCard.tsx';

export function WelcomeScreen(): ReactElement {
  const [view, setView] = useState<'signIn' | 'signUp' | 'reset'>('signIn');
  const [typed] = useState(() => ({
    email: useAuth.getState().signedOutByServer?.email ?? '',
    password: '',
  }));
  const signOutReason = useSignOutReason();
  useAnnouncement(signOutReason);
  const [suspended, setSuspended] = useState<SuspendedSignIn>();
  function explain(refused: SuspendedSignIn): void {
    // The suspension is why they were signed out, so the other possible reasons are not said again.
    useAuth.setState({ signedOutByServer: null });
    typed.password = '';
    setSuspended(refused);
  }
  if (suspended) {
    return <SuspendedCard suspended={suspended} onLeave={() => setSuspended(undefined)} />;
  }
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
      <SignInForm key={view} way={view} typed={typed} onSuspended={explain} />
      {view === 'signIn' && (
        <Button kind="quiet" label="Forgot your password?" onPress={() => setView('reset')} />
      )}
    </AuthCard>
  );
}
