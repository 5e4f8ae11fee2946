import { useState, type ReactElement } from 'react';
import { Button } from '../../components/common/Button.tsx';
import { Segments } from '../../components/common/Choices.tsx';
import { AuthCard } from '../../components/profile/AuthCard.tsx';
import { SignInForm } from './SignInForm.tsx';
import { ResetForm } from './ResetForm.tsx';

export function WelcomeScreen(): ReactElement {
  const [view, setView] = useState<'signIn' | 'signUp' | 'reset'>('signIn');
  return view === 'reset' ? (
    <AuthCard
      title="Reset your password"
      line="You need a one-time code from whoever runs this community."
    >
      <ResetForm onLeave={() => setView('signIn')} />
    </AuthCard>
  ) : (
    <AuthCard title="Weight Loss Community" line="Healthy habits, one month at a time, together.">
      <Segments
        label="Account"
        value={view}
        onChange={setView}
        options={[
          { value: 'signIn', label: 'Sign in' },
          { value: 'signUp', label: 'Sign up' },
        ]}
      />
      <SignInForm way={view} />
      {view === 'signIn' && (
        <Button kind="quiet" label="Forgot your password?" onPress={() => setView('reset')} />
      )}
    </AuthCard>
  );
}
