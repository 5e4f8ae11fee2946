import type { EndpointName } from '@wlc/domain';
import { create } from 'zustand';

/**
 * How the last request ended, whatever the phone's radio says: with our server's answer, with
 * none, or with word that this app is too old to be served.
 */
export type ConnectionStatus = 'online' | 'offline' | 'outdated';

export const useConnection = create<{ status: ConnectionStatus }>(() => ({ status: 'online' }));

/** The routes whose last reply this app could not read, so that screens show an old copy or none. */
export const useUnreadableRoutes = create<EndpointName[]>(() => []);

export function setConnectionStatus(status: ConnectionStatus): void {
  if (useConnection.getState().status !== status) {
    useConnection.setState({ status });
  }
}

export function noteReadability(route: EndpointName, wasRead: boolean): void {
  const routes = useUnreadableRoutes.getState();
  if (routes.includes(route) === wasRead) {
    useUnreadableRoutes.setState(
      wasRead ? routes.filter(other => other !== route) : [...routes, route],
      true,
    );
  }
}
