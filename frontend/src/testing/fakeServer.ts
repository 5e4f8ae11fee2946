import type { Account, SignedIn } from '@wlc/domain';
import axios, { type AxiosRequestConfig } from 'axios';

export const ACCOUNT: Account = {
  id: 'ana',
  authId: 'auth',
  email: 'ana@example.com',
  displayName: 'Ana',
  avatarUrl: null,
  goal: null,
  role: 'member',
  points: 0,
  level: 1,
  badges: [],
  createdAt: '2027-01-01T00:00:00.000Z',
  deletionRequestedAt: null,
};

export const SIGNED_IN: SignedIn = { accessToken: 'first', refreshToken: 'refresh', user: ACCOUNT };

/** Answers each request with `[status, body]`, or with silence for undefined. */
export function answerWith(answer: (request: AxiosRequestConfig) => [number, unknown] | undefined) {
  return jest.mocked(axios.create().request).mockImplementation(async request => {
    const [status, data] = answer(request) ?? [];
    if (status === undefined) {
      throw new Error('Network Error');
    }
    return { status, data, headers: { 'x-server-time': new Date().toISOString() } };
  });
}
