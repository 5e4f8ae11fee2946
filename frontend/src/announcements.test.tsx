import { act, render, screen, userEvent } from '@testing-library/react-native';
import { AccessibilityInfo, Linking, View } from 'react-native';
import { App } from './App.tsx';
import { restoreApp } from './services/startup.ts';
import { saveSignIn } from './store/auth.ts';
import { DOUBLE_TAP_MS } from './store/lastTap.ts';
import { answerWith, SIGNED_IN } from './testing/fakeServer.ts';

// On a phone `role="alert"` does nothing, so these are the words that the app asks to have spoken.

const [[, openLink]] = jest.mocked(Linking.addEventListener).mock.calls as [
  [string, (event: { url: string }) => void],
];
const announce = jest.mocked(AccessibilityInfo.announceForAccessibility);
const settle = () => act(() => jest.advanceTimersByTimeAsync(DOUBLE_TAP_MS));

async function open(link: string) {
  openLink({ url: `wlc://app/${link}` });
  await act(() => saveSignIn(SIGNED_IN).then(restoreApp));
  await settle();
}

async function saidOnPressing(name: string | RegExp) {
  announce.mockClear();
  await userEvent.press(screen.getByRole('button', { name }));
  await settle();
  return announce.mock.calls.flat();
}

async function type(label: string, text: string) {
  await userEvent.paste(screen.getByLabelText(label), text);
}

jest.setTimeout(60_000);

beforeEach(async () => {
  jest.useFakeTimers();
  // React Native's mock measures nothing, and never answers.
  jest.mocked(View.prototype.measureInWindow).mockImplementation(answer => answer(0, 0, 0, 0));
  answerWith(() => undefined);
  await act(() => saveSignIn(null).then(restoreApp));
  render(<App />);
});

test("a refused form says its first field's error, at each try", async () => {
  const emailError = [expect.stringMatching(/^E-mail: Enter an e-mail address/)];
  expect(await saidOnPressing('Sign in')).toEqual(emailError);
  expect(await saidOnPressing('Sign in')).toEqual(emailError);
  await type('E-mail', 'ana@example.com');
  expect(await saidOnPressing('Sign in')).toEqual(['Password: Enter your password.']);
});

test('a failure that belongs to no field is said', async () => {
  await type('E-mail', 'ana@example.com');
  await type('Password', 'a long password');
  expect(await saidOnPressing('Sign in')).toEqual(['No connection']);
});

test("a field outside a scrolling form says its error, and a covered screen's is left unsaid", async () => {
  await open('home/hydration');
  await type('Daily goal (ml)', '1');
  expect(await saidOnPressing('Save settings')).toEqual([expect.stringMatching(/^Daily goal/)]);
  await saidOnPressing(/^Challenges/);
  expect(await saidOnPressing('Join')).toEqual(['Join with code: Enter the invite code.']);
});

test('a chat message that fails is said', async () => {
  await open('chat/january');
  await type('Message', 'Anyone there?');
  expect(await saidOnPressing('Send')).toEqual(['Message failed: No connection']);
});
