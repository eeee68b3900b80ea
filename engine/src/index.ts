export { type Checker, openChecker, prepareModels } from './checker.ts';
export type { Source } from './listing.ts';
export { asLinkFailure, fetchLink, sourceOf } from './read/link/index.ts';
export { type EngineSettings, engineSettings, parseSettings, SetupError } from './settings.ts';
