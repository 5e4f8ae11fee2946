import { act, render, screen, userEvent } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { App } from './App.tsx';
import * as greeting from './screens/Home/Greeting.tsx';
import { restoreApp } from './services/startup.ts';
import { saveSignIn } from './store/auth.ts';
import { answerWith, SIGNED_IN } from './testing/fakeServer.ts';

const [[, openLink]] = jest.mocked(Linking.addEventListener).mock.calls as [
  [string, (event: { url: string }) => void],
];
const SLOWLY = { timeout: 30_000 };

async function become(signIn: typeof SIGNED_IN | null) {
  await act(() => saveSignIn(signIn).then(restoreApp));
}

beforeEach(async () => {
  jest.useFakeTimers();
  answerWith(() => undefined);
  await become(null);
  render(<App />);
});

test('an invite link opened while signed out fills in the code after signing in', async () => {
  expect(screen.getByText('Forgot your password?')).toBeOnTheScreen();
  openLink({ url: 'wlc://app/join/K7M2QX' });
  await become(SIGNED_IN);
  expect(await screen.findByDisplayValue('K7M2QX', {}, SLOWLY)).toBeOnTheScreen();
});

test('a screen that crashes offers Retry, which brings the app back', async () => {
  const quiet = jest.spyOn(console, 'error').mockImplementation(() => {});
  const crash = jest.spyOn(greeting, 'Greeting').mockImplementation(() => {
    throw new Error('A bug');
  });
  await become(SIGNED_IN);
  const retry = await screen.findByRole('button', { name: 'Retry' }, SLOWLY);
  expect(screen.getByText('Something went wrong. Please try again.')).toBeOnTheScreen();
  crash.mockRestore();
  await userEvent.press(retry);
  expect(await screen.findByText('Hello, Ana', {}, SLOWLY)).toBeOnTheScreen();
  quiet.mockRestore();
});
