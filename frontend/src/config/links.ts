import { invitePath } from '@wlc/domain';
import { SERVER_URL } from './server';

export const APP_SCHEME = 'wlc://';
export const APP_PATH = 'app';

export function inviteLinks(code: string): { web: string; phone: string } {
  const path = `${APP_PATH}/${invitePath(code)}`;
  return { web: `${SERVER_URL}/${path}`, phone: `${APP_SCHEME}${path}` };
}
