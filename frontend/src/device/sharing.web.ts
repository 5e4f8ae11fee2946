export function copyText(text: string): Promise<void> {
  return navigator.clipboard.writeText(text);
}

export async function shareText(text: string): Promise<'shared' | 'copied'> {
  if (!navigator.share) {
    await copyText(text);
    return 'copied';
  }
  // It also rejects when the sheet is dismissed.
  await navigator.share({ text }).catch(() => undefined);
  return 'shared';
}

export async function saveTextFile(name: string, text: string): Promise<'shared' | 'downloaded'> {
  const href = URL.createObjectURL(new Blob([text]));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  URL.revokeObjectURL(href);
  return 'downloaded';
}
