import NetInfo from '@react-native-community/netinfo';
import { setOffline, useConnection } from '../store/connection.ts';
import { call } from './api/call.ts';
import { BackOff } from './backOff.ts';
import { onForegroundChange } from '../device/foreground.ts';

// An answer that lasts this long ends the outage; one that comes and goes keeps backing off.
const STEADY_MS = 60_000;

const probes = new BackOff(1000, 30_000);

/** Any answer from the server marks the app as online. */
function probe(): void {
  if (useConnection.getState().offline) {
    call('getHealth').catch(() => undefined);
    probes.schedule(probe);
  }
}

function probeAfresh(): void {
  probes.reset();
  probe();
}

/** Calls `onReturn` whenever the app comes to the front, and whenever the server answers again. */
export function watchConnection(onReturn: () => void): void {
  let onlineSince = 0;
  useConnection.subscribe(({ offline }) => {
    if (!offline) {
      onlineSince = Date.now();
      onReturn();
      return;
    }
    if (Date.now() - onlineSince > STEADY_MS) {
      probes.reset();
    }
    probes.schedule(probe);
  });
  // Left alone, NetInfo would test the line against a third party's server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) =>
    isConnected === false ? setOffline(true) : probeAfresh(),
  );
  onForegroundChange(isInFront => {
    if (isInFront) {
      probeAfresh();
      onReturn();
    }
  });
}
