export interface AccountTables {
  accounts: { id: string; email: string; createdAt: number };
  signInCodes: { email: string; codeHash: string; expiresAt: number; wrongTries: number };
  sessions: {
    id: string;
    accountId: string;
    /** The newest pair that the phone has shown it received. */
    confirmedPairId: string | null;
  };
  tokenPairs: {
    id: string;
    sessionId: string;
    /** The pair whose refresh token was exchanged for this one. */
    parentId: string | null;
    accessHash: string;
    refreshHash: string;
    issuedAt: number;
  };
  quotaUses: { id: string; key: string; expiresAt: number };
}
