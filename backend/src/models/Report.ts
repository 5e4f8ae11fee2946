import type { Report, ReportTargetType } from '@wlc/domain';
import type { Sequelize } from 'sequelize';
import { defineTable, type Instant, type Table } from './table.ts';

export interface ReportRow {
  seq: number;
  id: string;
  targetType: ReportTargetType;
  targetId: string;
  reporterId: string;
  reason: string;
  state: Report['state'];
  createdAt: Instant;
}

export function defineReport(sequelize: Sequelize): Table<ReportRow> {
  return defineTable<ReportRow>(sequelize, 'reports', {
    seq: 'seq',
    id: 'text',
    targetType: 'text',
    targetId: 'text',
    reporterId: 'text',
    reason: 'text',
    state: 'text',
    createdAt: 'number',
  });
}
