// What tests reach of the app. `Phone` loads this afresh at each launch.
export * from '../../frontend/src/services/account/signOut.ts';
export * from '../../frontend/src/services/api/call.ts';
export * from '../../frontend/src/services/backOff.ts';
export * from '../../frontend/src/services/cache/persistence.ts';
export * from '../../frontend/src/services/cache/queryClient.ts';
export * from '../../frontend/src/services/createEntry.ts';
export * from '../../frontend/src/services/hydration/settings.ts';
export * from '../../frontend/src/services/outbox/sender.ts';
export * from '../../frontend/src/services/startup.ts';
export * from '../../frontend/src/services/withdrawEntry.ts';
export * from '../../frontend/src/store/auth.ts';
export * from '../../frontend/src/store/connection.ts';
export * from '../../frontend/src/store/hydration.ts';
export * from '../../frontend/src/store/outbox.ts';
export * from '../../frontend/src/store/overlays.ts';
export * from '../../frontend/src/store/userData.ts';
