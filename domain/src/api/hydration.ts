import { dateField, pageOf, pageQuery } from '../schemas/fields.ts';
import { hydrationSettingsSchema, waterLogInput, waterLogSchema } from '../schemas/hydration.ts';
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
    reply: waterLogSchema,
  },
} as const satisfies Record<string, Endpoint>;
