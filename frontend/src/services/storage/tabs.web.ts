import type { SharedValue } from './tabs.ts';

const channel = new BroadcastChannel('wlc');

export async function exclusively<Result>(
  name: string,
  work: () => Promise<Result>,
): Promise<Result> {
  return navigator.locks.request(name, work);
}

export function tellOtherTabs(changed: SharedValue): void {
  channel.postMessage(changed);
}

export function onChangeInOtherTab(changed: SharedValue, listener: () => void): void {
  channel.addEventListener('message', event => event.data === changed && listener());
}

export const OUTLIVING_THE_PAGE = { adapter: 'fetch', fetchOptions: { keepalive: true } };
