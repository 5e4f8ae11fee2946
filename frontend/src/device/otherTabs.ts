// Browser tabs share one storage, and tell each other of changes. A phone runs one copy of the app.

export type SharedValue = 'signIn' | 'outbox';

export function tellOtherTabs(_changed: SharedValue): void {}

export function onChangeInOtherTab(_changed: SharedValue, _listener: () => void): void {}
