import { z } from 'zod';
import { TEXT_LIMITS } from '../limits.ts';
import { BADGE_CODES } from '../rules/badges.ts';
import { ROLES } from '../rules/roles.ts';
import { cleanText } from '../rules/text.ts';
import {
  enumWithFallback,
  idField,
  mediaKeyField,
  nameField,
  optionalTextField,
  seenValues,
  withLength,
  withSizeCheck,
} from './fields.ts';

const EMAIL_ERROR = 'Enter an e-mail address such as name@example.com.';
const LONGEST_EMAIL = 254;
const LONGEST_SECRET = 100;

export const emailField = withSizeCheck(z.string(EMAIL_ERROR).trim(), LONGEST_EMAIL, EMAIL_ERROR)
  .toLowerCase()
  .overwrite(cleanText)
  .max(LONGEST_EMAIL, { error: EMAIL_ERROR, abort: true })
  .refine(
    email => /^[^@]+@[^@.]+(\.[^@.]+)+$/.test(email) && !/[\s\p{C}<>,;]/u.test(email),
    EMAIL_ERROR,
  );

// Keyboards differ in how they compose accents, and the same password must work on all of them.
// Stored hashes are of exact NFC, so this cannot be `normalizeText`.
const typedPassword = withSizeCheck(
  z.string('Enter a password.'),
  TEXT_LIMITS.password.max,
).normalize('NFC');
const newPassword = withLength(typedPassword, TEXT_LIMITS.password);
const existingPassword = typedPassword.min(1, 'Enter your password.');
/** The same for each try at setting one password, so that the server can name a repeat. */
const requestId = idField.optional();

export const signUpInput = z.object({ email: emailField, password: newPassword, requestId });
export const signInInput = z.object({ email: emailField, password: existingPassword });
export const refreshInput = z.object({
  refreshToken: withSizeCheck(z.string(), LONGEST_SECRET, 'This is not a refresh token.'),
});
export const resetPasswordInput = signUpInput.extend({
  code: withSizeCheck(
    z.string('Enter the reset code.').trim(),
    LONGEST_SECRET,
    'This is too long. Enter only the reset code.',
  ).min(1, 'Enter the reset code.'),
});
export const changePasswordInput = z.object({
  currentPassword: existingPassword,
  password: newPassword,
  requestId,
});
export const changeEmailInput = z.object({ email: emailField, password: existingPassword });
export const deleteAccountInput = z.object({ password: existingPassword });

export const profileInput = z.object({
  displayName: nameField(TEXT_LIMITS.displayName).optional(),
  goal: optionalTextField(TEXT_LIMITS.goal),
  avatarKey: mediaKeyField.nullish(),
  ...seenValues,
});

/** Someone as others see them in a list. `displayName` is null until profile setup. */
export const personSchema = z.object({
  id: z.string(),
  displayName: z.string().nullable(),
  avatarUrl: z.string().nullable(),
  isModerator: z.boolean().default(false),
});
export type Person = z.infer<typeof personSchema>;

export const earnedBadgeSchema = z.object({
  code: z.enum(BADGE_CODES),
  title: z.string(),
  earnedAt: z.string(),
});
export type EarnedBadge = z.infer<typeof earnedBadgeSchema>;

const profileSchema = personSchema.extend({
  level: z.number(),
  /** Newest first. */
  badges: z.array(earnedBadgeSchema),
});
export type Profile = z.infer<typeof profileSchema>;

export const suspensionSchema = z.object({ reason: z.string(), suspendedAt: z.string() });

export const publicProfileSchema = profileSchema.extend({
  /** Whether I have blocked them. */
  blocked: z.boolean().default(false),
  /** Null for all but moderators. */
  suspension: suspensionSchema.nullable().default(null),
});
export type PublicProfile = z.infer<typeof publicProfileSchema>;

export const accountSchema = profileSchema.extend({
  authId: z.string(),
  email: z.string(),
  goal: z.string().nullable(),
  /** A moderator cleared the name, and no new one has been set. */
  nameCleared: z.boolean().default(false),
  role: enumWithFallback(ROLES, 'member'),
  points: z.number(),
  createdAt: z.string(),
  deletionRequestedAt: z.string().nullable(),
});
export type Account = z.infer<typeof accountSchema>;

export const tokensSchema = z.object({ accessToken: z.string(), refreshToken: z.string() });
export type Tokens = z.infer<typeof tokensSchema>;

export const signedInSchema = tokensSchema.extend({ user: accountSchema });
export type SignedIn = z.infer<typeof signedInSchema>;
