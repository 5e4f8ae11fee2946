/** Ends "queued until…" and "sent when…". */
export const SENDING_RESUMES = {
  offline: 'you are back online',
  outdated: 'the app is updated',
};
