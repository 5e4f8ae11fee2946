import { AppRegistry } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { App } from '../src/App.tsx';
import { startApp } from '../src/services/startup.ts';
import { watchForUpdates } from './updates.ts';

// Takes hidden tabs out of the keyboard's reach, as phones do by default.
enableScreens();
void startApp();

AppRegistry.registerComponent('App', () => App);
AppRegistry.runApplication('App', { rootTag: document.getElementById('root') });

watchForUpdates();
// Asks the browser not to evict the outbox when its disk runs low.
void navigator.storage?.persist();
