/** Settings under which closing the browser's page does not cancel a request. */
export const KEEP_ALIVE = {};
