import { dateField, pageOf, pageQuery, tombstoneSchema } from '../schemas/fields.ts';
import {
  hydrationChanges,
  hydrationSettingsSchema,
  waterLogInput,
  waterLogSchema,
} from '../schemas/hydration.ts';
import type { Endpoint } from './endpoint.ts';

export const hydrationEndpoints = {
  getHydrationSettings: {
    method: 'get',
    path: '/hydration/settings',
    summary: 'My hydration settings',
    reply: hydrationSettingsSchema,
  },
  saveHydrationSettings: {
    method: 'put',
    path: '/hydration/settings',
    summary: 'Save my settings; answers with those that stand',
    body: hydrationSettingsSchema,
    reply: hydrationSettingsSchema,
  },
  updateHydrationSettings: {
    method: 'patch',
    path: '/hydration/settings',
    summary: 'Change some of my settings',
    body: hydrationChanges,
    reply: hydrationSettingsSchema,
  },
  listWaterLogs: {
    method: 'get',
    path: '/hydration/logs',
    summary: 'My water logs between two dates, both included',
    query: pageQuery.extend({ from: dateField.optional(), to: dateField.optional() }),
    reply: pageOf(waterLogSchema),
  },
  createWaterLog: {
    method: 'post',
    path: '/hydration/logs',
    summary: 'Log a cup',
    body: waterLogInput,
    creates: true,
    reply: waterLogSchema.or(tombstoneSchema),
  },
  deleteWaterLog: { method: 'delete', path: '/hydration/logs/{id}', summary: 'Take a cup back' },
} as const satisfies Record<string, Endpoint>;
