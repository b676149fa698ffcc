const MEGABYTE = 1024 * 1024;

export const REQUEST_TIMEOUT_MS = 30 * 1000;
export const PAGE_SIZE = 20;

export const PIN_LENGTH = 6;
export const TWO_FACTOR_CODE_LENGTH = 6;
export const MAX_TWO_FACTOR_ATTEMPTS = 5;
export const RESEND_COOLDOWN_SEC = 60;

export const MAX_TITLE_LENGTH = 200;
export const MAX_COMMENT_LENGTH = 500;
export const MAX_ATTACHMENT_COUNT = 10;
export const MAX_ATTACHMENT_BYTES = 20 * MEGABYTE;

export const MAX_CACHED_DOCUMENT_COUNT = 200;
export const MAX_CACHE_BYTES = 50 * MEGABYTE;
export const MAX_CACHED_BODY_BYTES = 5 * MEGABYTE;
export const MAX_BODY_BYTES = 20 * MEGABYTE;
