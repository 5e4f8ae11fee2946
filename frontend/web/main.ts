import { AppRegistry } from 'react-native';
import { App } from '../src/App.tsx';
import { startApp } from '../src/services/lifecycle.ts';

void startApp();

AppRegistry.registerComponent('App', () => App);
AppRegistry.runApplication('App', { rootTag: document.getElementById('root') });

// Refused until the certificate is trusted; the app then only needs the server to start.
navigator.serviceWorker?.register('/app/serviceWorker.js').catch(() => undefined);
// Asks the browser not to evict the outbox when its disk runs low.
void navigator.storage?.persist();
