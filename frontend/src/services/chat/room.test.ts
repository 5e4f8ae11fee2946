import { CHAT_CLOSE_CODES } from '@wlc/domain';
import { useAuth } from '../../store/auth.ts';
import { setConnectionStatus } from '../../store/connection.ts';
import { answerWith, SIGNED_IN } from '../../testing/fakeServer.ts';
import { queryClient } from '../cache/queryClient.ts';
import { ChatRoom } from './room.ts';

let sockets: FakeSocket[];
let room: ChatRoom;

class FakeSocket {
  static OPEN = 1;
  readyState = FakeSocket.OPEN;
  onopen?: () => void;
  onclose?: (event: { code: number }) => void;
  onmessage?: (event: { data: string }) => void;

  constructor() {
    sockets.push(this);
    setTimeout(() => this.onopen?.());
  }

  send() {
    this.onmessage?.({ data: '{"type":"pong"}' });
  }

  close() {}
}

beforeEach(async () => {
  jest.useFakeTimers();
  Object.assign(globalThis, { WebSocket: FakeSocket });
  sockets = [];
  queryClient.clear();
  useAuth.setState({ signIn: SIGNED_IN });
  answerWith(() => [200, { items: [], nextCursor: null }]);
  room = new ChatRoom('c');
  room.open();
  await jest.advanceTimersByTimeAsync(10);
});

afterEach(() => room.close());

test('a socket that drops is replaced within a second', async () => {
  sockets[0]!.onclose!({ code: 1006 });
  await jest.advanceTimersByTimeAsync(1000);
  expect(sockets).toHaveLength(2);
});

test.each(['tooManySockets', 'flooding'] as const)(
  'a socket closed for %s is replaced only after a minute',
  async cause => {
    sockets[0]!.onclose!({ code: CHAT_CLOSE_CODES[cause] });
    setConnectionStatus('offline');
    setConnectionStatus('online');
    await jest.advanceTimersByTimeAsync(59_000);
    expect(sockets).toHaveLength(1);
    await jest.advanceTimersByTimeAsync(1000);
    expect(sockets).toHaveLength(2);
  },
);

test('sending ends that wait', async () => {
  sockets[0]!.onclose!({ code: CHAT_CLOSE_CODES.tooManySockets });
  void room.send('Hello', undefined);
  await jest.advanceTimersByTimeAsync(10);
  expect(sockets).toHaveLength(2);
});

test('a chat that is left during that wait stays closed', async () => {
  sockets[0]!.onclose!({ code: CHAT_CLOSE_CODES.tooManySockets });
  room.close();
  await jest.advanceTimersByTimeAsync(120_000);
  expect(sockets).toHaveLength(1);
});
