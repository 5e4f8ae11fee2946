import type { Sequelize } from 'sequelize';
import { defineTable, type Flag, type Instant, type Table } from './table.ts';

export interface HydrationSettingsRow {
  userId: string;
  goalMl: number;
  cupMl: number;
  startTime: string;
  endTime: string;
  intervalMin: number;
  enabled: Flag;
  savedAt: Instant;
}

export function defineHydrationSettings(sequelize: Sequelize): Table<HydrationSettingsRow> {
  return defineTable<HydrationSettingsRow>(sequelize, 'hydration_settings', {
    userId: 'key',
    goalMl: 'number',
    cupMl: 'number',
    startTime: 'text',
    endTime: 'text',
    intervalMin: 'number',
    enabled: 'number',
    savedAt: 'number',
  });
}
