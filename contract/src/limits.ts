export const MIB = 1024 ** 2;
export const GIB = 1024 ** 3;

export const MAX_JSON_BODY_BYTES = 1 * MIB;
export const MAX_IDS_PER_REQUEST = 1000;
export const MAX_PAGE_SIZE = 2000;
export const MAX_FOLDER_DEPTH = 100;
export const MAX_UPLOAD_BYTES = 100 * GIB;
export const MAX_THUMBNAIL_INPUT_PIXELS = 250_000_000;
export const MAX_PASSWORD_ATTEMPTS = 10;
export const PASSWORD_ATTEMPT_WINDOW_MINUTES = 15;
export const MAX_OFFICE_INPUT_BYTES = 200 * MIB;
export const CONVERSION_TIMEOUT_SECONDS = 120;
/** How long the trash and old versions are kept. */
export const RETENTION_DAYS = 30;
