import type { SharedValue } from './otherTabs.ts';

const channel = new BroadcastChannel('wlc');

export function tellOtherTabs(changed: SharedValue): void {
  channel.postMessage(changed);
}

export function onChangeInOtherTab(changed: SharedValue, listener: () => void): void {
  channel.addEventListener('message', event => event.data === changed && listener());
}
