import type { Action } from '../action.ts';

export const CORRECTION_ACTIONS: Action[] = [];
