import type { MigrationManifest } from 'redux-persist';

/**
 * Raise this when the saved session or a saved reply changes shape. Saved replies of another
 * version are dropped; a session is brought forward by the step with the new number below.
 */
export const STATE_VERSION = 1;

export const migrations: MigrationManifest = {};
