import Config from 'react-native-config';

/** From `frontend/.env` at build time. */
export const SERVER_URL = (Config.SERVER_URL ?? 'https://localhost:8443').replace(/\/+$/, '');
