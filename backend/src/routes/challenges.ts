import { pipeline } from 'node:stream/promises';
import { endpoints } from '@wlc/domain';
import type { Context } from '../context/context.ts';
import { askModerator } from '../services/challenges/askingModerators.ts';
import { createChallenge, replayChallenge } from '../services/challenges/authoring.ts';
import { listChallenges, readChallenge } from '../services/challenges/browsing.ts';
import { deleteChallenge } from '../services/challenges/deletion.ts';
import { updateChallenge } from '../services/challenges/editing.ts';
import { featureChallenge } from '../services/challenges/featuring.ts';
import { replaceInviteCode } from '../services/challenges/inviteCodes.ts';
import { joinByCode, joinChallenge, leaveChallenge } from '../services/challenges/joining.ts';
import { listParticipants } from '../services/challenges/participants.ts';
import { readmitParticipant, removeParticipant } from '../services/challenges/removal.ts';
import { readHome } from '../services/home/home.ts';
import { readLeaderboard } from '../services/scores/leaderboard.ts';
import { exportResults } from '../services/scores/results.ts';
import type { Route } from './route.ts';

export function challengeRoutes(route: Route, context: Context): void {
  route(endpoints.getHome, ({ caller }) => readHome(context, caller));
  route(endpoints.listChallenges, ({ caller, query }) => listChallenges(context, caller, query));
  route(endpoints.getChallenge, ({ caller, params }) => readChallenge(context, caller, params.id));
  route(
    endpoints.createChallenge,
    ({ caller, body }) => createChallenge(context, caller, body),
    (caller, id) => replayChallenge(context, caller, id),
  );
  route(endpoints.updateChallenge, ({ caller, params, body }) =>
    updateChallenge(context, caller, params.id, body),
  );
  route(endpoints.deleteChallenge, ({ caller, params }) =>
    deleteChallenge(context, caller, params.id),
  );
  route(endpoints.featureChallenge, ({ caller, params }) =>
    featureChallenge(context, caller, params.id),
  );
  route(endpoints.replaceInviteCode, ({ caller, params }) =>
    replaceInviteCode(context, caller, params.id),
  );

  route(endpoints.joinByCode, ({ caller, body, address }) =>
    joinByCode(context, caller, body.code, address()),
  );
  route(endpoints.joinChallenge, ({ caller, params }) => joinChallenge(context, caller, params.id));
  route(endpoints.leaveChallenge, ({ caller, params }) =>
    leaveChallenge(context, caller, params.id),
  );
  route(endpoints.listParticipants, ({ caller, params, query }) =>
    listParticipants(context, caller, params.id, query),
  );
  route(endpoints.removeParticipant, ({ caller, params }) =>
    removeParticipant(context, caller, params),
  );
  route(endpoints.readmitParticipant, ({ caller, params }) =>
    readmitParticipant(context, caller, params),
  );
  route(endpoints.askModerator, ({ caller, params }) => askModerator(context, caller, params.id));

  route(endpoints.getLeaderboard, ({ caller, params, query }) =>
    readLeaderboard(context, caller, params.id, query),
  );
  route(endpoints.getResultsCsv, async ({ caller, params, response }) => {
    const { fileName, csv } = await exportResults(context, caller, params.id);
    await pipeline(csv, response.attachment(fileName));
  });
}
