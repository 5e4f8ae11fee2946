import type { Context } from '../services/context.ts';
import type { Route } from './route.ts';

export const COMMUNITY_ROUTES: ((route: Route, context: Context) => void)[] = [];
