import type { LocalPhoto } from './types.ts';

export async function photoForm({ uri }: LocalPhoto): Promise<FormData> {
  const form = new FormData();
  // React Native's FormData takes a file's address where a browser's takes its bytes.
  form.append('file', { uri, name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob);
  return form;
}
