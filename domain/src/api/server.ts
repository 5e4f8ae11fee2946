import { z } from 'zod';
import type { Endpoint } from './endpoint.ts';

export const serverEndpoints = {
  getHealth: {
    method: 'get',
    path: '/health',
    summary: '200 while the database can be written to',
    open: true,
    reply: z.object({ status: z.literal('ok') }),
  },
  getAbout: {
    method: 'get',
    path: '/about',
    summary: 'Whom to ask for a reset code, and the oldest app that is served',
    open: true,
    reply: z.object({ supportContact: z.string().nullable(), oldestAppVersion: z.string() }),
  },
  getOpenApi: {
    method: 'get',
    path: '/openapi.json',
    summary: 'This document',
    open: true,
    reply: z.object({ openapi: z.string() }),
  },
} as const satisfies Record<string, Endpoint>;
