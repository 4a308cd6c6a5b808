/** Set by scripts/with-backend.ts. */
export const API_URL = String(process.env.API_URL);
export const INBOX_URL = String(process.env.INBOX_URL);
export const DATA_DIRECTORY = String(process.env.DATA_DIRECTORY);
