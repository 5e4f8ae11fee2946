export const KEEP_ALIVE = { adapter: 'fetch', fetchOptions: { keepalive: true } };
