export * from './account';
export { keys, queryClient } from './cache';
export * from './checks';
export * from './failure';
export * from './history';
export * from './me';
export { offlineCopy } from './offlineCopy';
export { request } from './request';
