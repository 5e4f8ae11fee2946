import type { Action } from '../action.ts';

export const HOSTING_ACTIONS: Action[] = [];
