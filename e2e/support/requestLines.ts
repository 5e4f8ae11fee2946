import type { Page, Request } from '@playwright/test';

/** `'POST /entries'`. */
export const lineOf = (request: Request) =>
  `${request.method()} ${new URL(request.url()).pathname}`;

/** A list that gains a line for each request but GET that the page sends from now on. */
export function changesSentBy(page: Page) {
  const lines: string[] = [];
  page.on('request', request => request.method() !== 'GET' && lines.push(lineOf(request)));
  return lines;
}
