import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useAuth } from '../../store/auth.ts';
import { ACCOUNT, answerWith, SIGNED_IN } from '../../testing/fakeServer.ts';
import { RemoteImage } from './RemoteImage.tsx';

const source = () => screen.getByTestId('fast-image').props.source;

beforeEach(() => {
  useAuth.setState({ signIn: SIGNED_IN });
  render(<RemoteImage path="/media/abc" thumb label="Proof" />);
});

test('it sends the token, and after a failure tries again with a refreshed one', async () => {
  expect(source()).toEqual({
    uri: 'https://wlc.test/media/abc?size=thumb',
    headers: { Authorization: 'Bearer first' },
  });
  answerWith(({ url, headers }) => {
    if (url === '/auth/refresh') {
      return [200, { accessToken: 'second', refreshToken: 'refresh' }];
    }
    return headers?.Authorization === 'Bearer second'
      ? [200, ACCOUNT]
      : [401, { code: 'unauthorized', message: '' }];
  });
  fireEvent(screen.getByTestId('fast-image'), 'error');
  await waitFor(() => expect(source().headers).toEqual({ Authorization: 'Bearer second' }));
});

test('a photo that fails with a good token says so, and is asked for again only later', async () => {
  jest.useFakeTimers();
  answerWith(() => [200, ACCOUNT]);
  await act(async () => fireEvent(screen.getByTestId('fast-image'), 'error'));
  expect(screen.queryByTestId('fast-image')).toBeNull();
  expect(screen.getByRole('img', { name: /^Proof. The photo did not load/ })).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(3000));
  expect(screen.getByTestId('fast-image')).toBeOnTheScreen();
  jest.useRealTimers();
});
