import NetInfo from '@react-native-community/netinfo';
import { Refusal } from '@wlc/domain';
import { setConnectionStatus, useConnection } from '../store/connection.ts';
import { call } from './api/call.ts';
import { BackOff } from './backOff.ts';
import { onForegroundChange } from '../device/foreground.ts';
import { Unreachable } from './failures.ts';

// An answer that lasts this long ends the outage; one that comes and goes keeps backing off.
const STEADY_MS = 60_000;

const probes = new BackOff(1000, 30_000);

/** Any answer from the server marks the app as online. */
function probe(): void {
  if (useConnection.getState().status === 'offline') {
    call('getHealth').catch(() => undefined);
    probes.schedule(probe);
  }
}

function probeAfresh(): void {
  probes.reset();
  probe();
}

/** Throws what a request would meet now, for work that does not start with one. */
export function requireConnection(): void {
  const { status } = useConnection.getState();
  if (status !== 'online') {
    throw status === 'offline' ? new Unreachable() : new Refusal('app_too_old');
  }
}

/** Calls `onReturn` whenever the app comes to the front, and whenever the server answers again. */
export function watchConnection(onReturn: () => void): void {
  let onlineSince = 0;
  useConnection.subscribe(({ status }, before) => {
    if (status === 'offline') {
      if (Date.now() - onlineSince > STEADY_MS) {
        probes.reset();
      }
      probes.schedule(probe);
    } else if (status === 'online' || before.status === 'offline') {
      onlineSince = Date.now();
      onReturn();
    }
  });
  // Left alone, NetInfo would test the connection against a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) =>
    isConnected === false ? setConnectionStatus('offline') : probeAfresh(),
  );
  onForegroundChange(isInFront => {
    if (isInFront) {
      probeAfresh();
      onReturn();
    }
  });
}
