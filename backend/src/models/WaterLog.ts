import type { Sequelize } from 'sequelize';
import { defineTable, type Instant, type Table } from './table.ts';

export interface WaterLogRow {
  seq: number;
  id: string;
  userId: string;
  amountMl: number;
  loggedAt: Instant;
  dayDate: string;
}

export function defineWaterLog(sequelize: Sequelize): Table<WaterLogRow> {
  return defineTable<WaterLogRow>(sequelize, 'water_logs', {
    seq: 'seq',
    id: 'text',
    userId: 'text',
    amountMl: 'number',
    loggedAt: 'number',
    dayDate: 'text',
  });
}
