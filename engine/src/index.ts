export { type Checker, type Earlier, openChecker, prepareModels } from './checker.ts';
export type { Listing, Source } from './listing.ts';
export { asLinkFailure } from './read/link/failure.ts';
export { sourceOf } from './read/link/source.ts';
export { type EngineSettings, engineSettings, parseSettings, SetupError } from './settings.ts';
export type { Checked } from './verdict/addition.ts';

/** Loads the HTTP client on first use, since a saved page, a picture and a worker need none. */
export const fetchLink: typeof import('./read/link/index.ts').fetchLink = async (...request) =>
  (await import('./read/link/index.ts')).fetchLink(...request);
