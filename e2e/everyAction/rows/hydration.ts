import type { Page } from '@playwright/test';
import { queued, type Action } from '../action.ts';

const IN_OUTBOX = /^(Queued|Sending|Not sent)$/;
const drunk = (ml: number) => (page: Page) =>
  page.getByRole('img', { name: new RegExp(` ${ml} ml$`) });

export const HYDRATION_ACTIONS: Action[] = [
  {
    name: 'Add a cup',
    route: 'createWaterLog',
    manner: queued('Queued'),
    repeatable: true,
    arrange: async () => 'home/hydration',
    taps: ['+1 cup'],
    adds: ['Ana drank 250 ml'],
    shows: cups => [drunk(250 * Math.max(1, cups.length))],
    hides: [IN_OUTBOX],
  },
  {
    name: 'Take the last cup back',
    route: 'deleteWaterLog',
    manner: queued('Queued'),
    async arrange({ ana }) {
      for (const [amountMl, time] of [
        [200, '08:00'],
        [300, '09:00'],
      ]) {
        const loggedAt = `2027-01-10T${time}:00Z`;
        await ana.ok('POST /hydration/logs', { amountMl, loggedAt, dayDate: '2027-01-10' });
      }
      return 'home/hydration';
    },
    taps: ['Take back the last cup'],
    removes: ['Ana drank 300 ml'],
    shows: [drunk(200)],
    hides: [IN_OUTBOX],
  },
  {
    name: 'Save the water settings',
    route: 'updateHydrationSettings',
    manner: {
      ...queued('In use on this device, and queued for your others.'),
      quietAfter: ['lost replies', 'no network', 'a refusal'],
    },
    appliesAtOnce: true,
    arrange: async () => 'home/hydration',
    types: { 'Daily goal (ml)': '3000' },
    taps: ['Save settings'],
    tapsAfterRefusal: ['Keep mine'],
    adds: ['Ana aims for 3000 ml in cups of 250'],
    shows: ['Of 3,000 ml'],
    hides: ['Keep mine'],
    confirmation: 'Saved.',
  },
];
