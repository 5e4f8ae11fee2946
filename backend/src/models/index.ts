import type { Sequelize } from 'sequelize';
import { defineActivity } from './Activity.ts';
import { defineChallenge } from './Challenge.ts';
import { defineComment } from './Comment.ts';
import { defineCredential } from './Credential.ts';
import { defineEntry } from './Entry.ts';
import { defineGroup } from './Group.ts';
import { defineGroupMember } from './GroupMember.ts';
import { defineHydrationSettings } from './HydrationSettings.ts';
import { defineMedia } from './Media.ts';
import { defineMessage } from './Message.ts';
import { defineParticipation } from './Participation.ts';
import { definePost } from './Post.ts';
import { definePostLike } from './PostLike.ts';
import { defineReport } from './Report.ts';
import { defineSignIn } from './SignIn.ts';
import { defineUser } from './User.ts';
import { defineUserBadge } from './UserBadge.ts';
import { defineWaterLog } from './WaterLog.ts';

const DEFINITIONS = {
  Activity: defineActivity,
  Challenge: defineChallenge,
  Comment: defineComment,
  Credential: defineCredential,
  Entry: defineEntry,
  Group: defineGroup,
  GroupMember: defineGroupMember,
  HydrationSettings: defineHydrationSettings,
  Media: defineMedia,
  Message: defineMessage,
  Participation: defineParticipation,
  Post: definePost,
  PostLike: definePostLike,
  Report: defineReport,
  SignIn: defineSignIn,
  User: defineUser,
  UserBadge: defineUserBadge,
  WaterLog: defineWaterLog,
};

export type Models = { [Name in keyof typeof DEFINITIONS]: ReturnType<(typeof DEFINITIONS)[Name]> };

export function defineModels(sequelize: Sequelize): Models {
  return Object.fromEntries(
    Object.entries(DEFINITIONS).map(([name, define]) => [name, define(sequelize)]),
  ) as Models;
}
