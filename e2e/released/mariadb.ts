import { execFileSync } from 'node:child_process';

function runClient(command: string, url: string, flags: string[], input?: Buffer) {
  const { hostname, port, username, password, pathname } = new URL(url);
  const login = [`--host=${hostname}`, `--port=${port || 3306}`, `--user=${username}`];
  return execFileSync(
    command,
    [...login, '--default-character-set=utf8mb4', ...flags, pathname.slice(1)],
    { input, env: { ...process.env, MYSQL_PWD: decodeURIComponent(password) }, stdio: 'pipe' },
  );
}

export const dumpDatabase = (url: string) =>
  runClient('mariadb-dump', url, ['--single-transaction']);

export const loadDump = (url: string, dump: Buffer) => runClient('mariadb', url, [], dump);
