export const REQUEST_TIMEOUT_MS = 15_000;

/** Enough for a shrunk photo on a weak signal. */
export const PHOTO_UPLOAD_TIMEOUT_MS = 120_000;

/** Time to send the largest file over a slow connection, and to store its rows. */
export const IMPORT_TIMEOUT_MS = 600_000;

/** A download may take any time, but ends when nothing has arrived for this long. */
export const DOWNLOAD_SILENCE_MS = 60_000;

/** How long a call made while offline waits to learn that the server is back. */
export const QUICK_PROBE_TIMEOUT_MS = 1_000;

/**
 * Android cannot read back an AsyncStorage entry of about 2 MB, and holds 6 MB in all.
 * These keep every key under 1 MB, and the cache and the queues together under 3 MB.
 * What other members have left unsent comes out of the cache's share first.
 */
export const STORAGE_LIMITS = {
  cacheEntryBytes: 500_000,
  cacheBytes: 1_900_000,
  cacheEntries: 800,
  queueBytes: 900_000,
};

/** A list of up to this many is quicker to read than to search. */
export const MOST_WITHOUT_SEARCH = 8;
