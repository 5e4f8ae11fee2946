import type { PhotoSource, Picked } from './types.ts';

export function launchPicker(source: PhotoSource, limit: number): Promise<Picked> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept: 'image/*', multiple: limit > 1, hidden: true });
  if (source === 'camera') {
    input.setAttribute('capture', 'environment');
  }
  // Safari drops the choice of an input that is not in the page.
  document.body.append(input);
  return new Promise(resolve => {
    input.onchange = input.oncancel = () => {
      input.remove();
      resolve([...(input.files ?? [])].map(file => ({ uri: URL.createObjectURL(file) })));
    };
    input.click();
  });
}
