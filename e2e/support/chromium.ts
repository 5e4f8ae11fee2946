import { execFileSync } from 'node:child_process';

/** The system's Chromium: the one that CHROMIUM names, or the one on the PATH. */
export const launchOptions = {
  executablePath:
    process.env.CHROMIUM ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
  // Not `ignoreHTTPSErrors`, under which a page cannot register a service worker.
  args: ['--ignore-certificate-errors', '--disable-gpu', '--disable-quic'],
};
