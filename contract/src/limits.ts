export const FREE_CHECKS_PER_WEEK = 1;
export const FAIR_USE_CHECKS = 200;
export const FAIR_USE_DAYS = 30;

export const CHECK_TIMEOUT_MS = 30_000;

export const MAX_IMAGE_SIDE = 1600;
export const MAX_IMAGE_BYTES = 1.5 * 1024 * 1024;
/** The parts of one long capture, in one request. */
export const MAX_PICTURE_PARTS = 5;

export const MAX_ADDITIONS = 3;
export const ADDITION_WINDOW_MS = 60 * 60 * 1000;

export const MAX_QUOTE_LENGTH = 200;
export const MAX_PASTE_LENGTH = 8000;
