import { useEffect, type ReactElement } from 'react';
import { ErrorState } from '../components/common/States.tsx';
import { ProfileSetupScreen } from '../screens/ProfileSetup/ProfileSetupScreen.tsx';
import { WelcomeScreen } from '../screens/Welcome/WelcomeScreen.tsx';
import { DeviceFault } from '../services/failures.ts';
import { restoreApp } from '../services/startup.ts';
import { useAuth } from '../store/auth.ts';
import { useUserData } from '../store/userData.ts';
import { RootStack } from './RootStack.tsx';
import { forgetLink } from './waitingLink';

const STORAGE_FAULT = new DeviceFault('The app could not read its storage on this device.');

/** Chooses between Welcome, Profile setup and the app itself. */
export function Gate(): ReactElement | null {
  const { loadedFor, fault } = useUserData();
  const userId = useAuth(state => state.signIn?.user.id ?? null);
  const hasProfile = useAuth(state => Boolean(state.signIn?.user.displayName));
  useEffect(() => (userId === null ? undefined : forgetLink), [userId]);

  if (fault !== undefined) {
    return <ErrorState error={STORAGE_FAULT} onRetry={restoreApp} />;
  }
  if (loadedFor !== userId) {
    return null;
  }
  if (userId === null) {
    return <WelcomeScreen />;
  }
  return hasProfile ? <RootStack key={userId} /> : <ProfileSetupScreen />;
}
