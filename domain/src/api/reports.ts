import { pageOf, pageQuery } from '../schemas/fields.ts';
import { openReportSchema, reportInput, reportSchema, resolutionInput } from '../schemas/report.ts';
import type { Endpoint } from './endpoint.ts';

export const reportEndpoints = {
  createReport: {
    method: 'post',
    path: '/reports',
    summary: 'Report a post, comment, message, profile or challenge',
    body: reportInput,
    creates: true,
    reply: reportSchema,
  },
  listReports: {
    method: 'get',
    path: '/reports',
    summary: 'Open reports, one for each reported item, oldest first',
    query: pageQuery,
    reply: pageOf(openReportSchema),
  },
  resolveReport: {
    method: 'post',
    path: '/reports/{id}/resolve',
    summary: 'Keep or remove the item, which resolves all its reports',
    body: resolutionInput,
  },
} as const satisfies Record<string, Endpoint>;
