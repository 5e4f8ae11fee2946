import { z } from 'zod';
import type { Endpoint } from './endpoint.ts';

export const mediaEndpoints = {
  uploadMedia: {
    method: 'post',
    path: '/media',
    summary: 'Upload a JPEG',
    upload: true,
    creates: true,
    reply: z.object({ key: z.string() }),
  },
  getMedia: {
    method: 'get',
    path: '/media/{key}',
    summary: 'A photo that I may see',
    query: z.object({ size: z.enum(['full', 'thumb'], 'Choose full or thumb.').default('full') }),
    download: 'image/jpeg',
  },
} as const satisfies Record<string, Endpoint>;
