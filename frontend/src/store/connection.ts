import { create } from 'zustand';

/**
 * How the last request ended, whatever the phone's radio says: with our server's answer, with
 * none, or with word that this app is too old to be served.
 */
export type ConnectionStatus = 'online' | 'offline' | 'outdated';

export const useConnection = create<{ status: ConnectionStatus }>(() => ({ status: 'online' }));

export function setConnectionStatus(status: ConnectionStatus): void {
  if (useConnection.getState().status !== status) {
    useConnection.setState({ status });
  }
}
