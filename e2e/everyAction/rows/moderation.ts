import type { Action } from '../action.ts';

export const MODERATION_ACTIONS: Action[] = [];
