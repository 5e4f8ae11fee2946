import { recordingScheduler } from './recordingScheduler.ts';

/** A page cannot wake itself to remind anyone. */
export const scheduler = recordingScheduler('unsupported');
