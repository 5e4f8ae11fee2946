import { accountEndpoints } from './accounts.ts';
import { challengeEndpoints } from './challenges.ts';
import { chatEndpoints } from './chat.ts';
import { entryEndpoints } from './entries.ts';
import { groupEndpoints } from './groups.ts';
import { hydrationEndpoints } from './hydration.ts';
import { mediaEndpoints } from './media.ts';
import { moderationEndpoints } from './moderation.ts';
import { reportEndpoints } from './reports.ts';
import { serverEndpoints } from './server.ts';

export const endpoints = {
  ...accountEndpoints,
  ...challengeEndpoints,
  ...chatEndpoints,
  ...entryEndpoints,
  ...groupEndpoints,
  ...hydrationEndpoints,
  ...mediaEndpoints,
  ...moderationEndpoints,
  ...reportEndpoints,
  ...serverEndpoints,
};

export type EndpointName = keyof typeof endpoints;
