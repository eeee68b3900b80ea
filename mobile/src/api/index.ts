export { keys, queryClient } from './cache';
export * from './checks';
export * from './failure';
export * from './history';
export * from './me';
export { offlineCopy } from './offlineCopy';
export { request, requestSigningIn } from './request';
export type { Check } from './schemas';
export { replaceSession, useSessionEnded } from './session';
