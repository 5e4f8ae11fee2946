import { create } from 'zustand';

/** Offline means that our server's last word was silence, whatever the phone's radio says. */
export const useConnection = create<{ offline: boolean }>(() => ({ offline: false }));

export function setOffline(offline: boolean): void {
  if (useConnection.getState().offline !== offline) {
    useConnection.setState({ offline });
  }
}
