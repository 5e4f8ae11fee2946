export interface Range {
  readonly min: number;
  readonly max: number;
}

/** In characters, as `countCharacters` counts them. */
export const TEXT_LIMITS = {
  password: { min: 8, max: 128 },
  displayName: { min: 2, max: 30 },
  goal: { min: 0, max: 140 },
  challengeTitle: { min: 3, max: 60 },
  challengeDescription: { min: 0, max: 1000 },
  activityName: { min: 1, max: 60 },
  note: { min: 0, max: 280 },
  reason: { min: 0, max: 280 },
  suspensionReason: { min: 1, max: 280 },
  nameSearch: { min: 0, max: 60 },
  message: { min: 0, max: 1000 },
  groupName: { min: 3, max: 60 },
  groupDescription: { min: 0, max: 500 },
  postTitle: { min: 3, max: 80 },
  postDescription: { min: 1, max: 3000 },
  comment: { min: 1, max: 1000 },
} as const satisfies Record<string, Range>;

export const NUMBER_LIMITS = {
  challengeDays: { min: 1, max: 62 },
  activities: { min: 1, max: 10 },
  activityPoints: { min: 1, max: 100 },
  postImages: { min: 0, max: 4 },
  decisions: { min: 1, max: 100 },
  pageSize: { min: 1, max: 100 },
  goalMl: { min: 500, max: 5000 },
  cupMl: { min: 50, max: 1000 },
  intervalMin: { min: 30, max: 240 },
} as const satisfies Record<string, Range>;

export const DEFAULT_PAGE_SIZE = 30;
export const PRIVATE_CHALLENGE_SEATS = 50;
export const REPORTS_TO_HIDE_A_POST = 3;
export const REPORTS_PER_DAY = 20;
/** Bounds the work of closing them, which one transaction does. */
export const OPEN_REPORTS_PER_ITEM = 100;
export const BLOCKS_PER_ACCOUNT = 1000;
export const DECISIONS_PER_ENTRY = 50;
/** Rejected ones included. A challenge has at most 620 slots. */
export const ENTRIES_PER_PARTICIPANT = 2000;
export const MAX_JSON_BYTES = 256 * 1024;
export const MAX_FRAME_BYTES = 16 * 1024;

export const PHOTO = {
  longEdge: 1600,
  thumbnailEdge: 400,
  /** Out of 100. */
  quality: 80,
  maxBytes: 5 * 1024 * 1024,
  maxPixels: 16_000_000,
} as const;
