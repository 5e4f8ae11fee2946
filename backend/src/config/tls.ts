import { X509Certificate } from 'node:crypto';
import { existsSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import { createCA, createCert } from 'mkcert';
import { dataFolderAt, OWNER_ONLY, type DataFolder } from './dataFolder.ts';
import type { Settings } from './settings.ts';

// Apple's systems refuse a server certificate that lasts longer.
const VALID_DAYS = 825;

async function isUsable(certificate: string): Promise<boolean> {
  return (
    existsSync(certificate) &&
    Date.parse(new X509Certificate(await readFile(certificate)).validTo) > Date.now()
  );
}

/** The authority's key is never saved, so trusting the authority trusts this certificate alone. */
async function generateForLocalhost(folder: DataFolder): Promise<void> {
  const ca = await createCA({
    organization: 'Weight Loss Community local authority',
    countryCode: 'ZZ',
    state: 'Local',
    locality: 'Local',
    validity: VALID_DAYS,
  });
  const { cert, key } = await createCert({
    ca,
    domains: ['localhost', '127.0.0.1'],
    validity: VALID_DAYS,
  });
  const options = { mode: OWNER_ONLY.file, flush: true };
  await writeFile(folder.authority, ca.cert, options);
  await writeFile(folder.certificateKey, key, options);
  await writeFile(folder.certificate, cert, options);
}

export async function loadCertificate(settings: Settings): Promise<{ cert: Buffer; key: Buffer }> {
  const folder = dataFolderAt(settings.dataDir);
  if (settings.tlsFiles === null && !(await isUsable(folder.certificate))) {
    await generateForLocalhost(folder);
  }
  const { cert, key } = settings.tlsFiles ?? {
    cert: folder.certificate,
    key: folder.certificateKey,
  };
  return { cert: await readFile(cert), key: await readFile(key) };
}
