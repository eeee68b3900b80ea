export { type Checker, type Earlier, openChecker, prepareModels } from './checker.ts';
export type { Listing, Source } from './listing.ts';
export { asLinkFailure, fetchLink, sourceOf } from './read/link/index.ts';
export { type EngineSettings, engineSettings, parseSettings, SetupError } from './settings.ts';
export type { Checked } from './verdict/addition.ts';
