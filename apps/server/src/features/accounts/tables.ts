export interface UserRow {
  id: string;
  email: string;
  name: string;
  /** Null for an account that has only ever used Apple. */
  passwordHash: string | null;
  appleSub: string | null;
  createdAt: string;
}

declare module '../../platform/database/tables' {
  interface Tables {
    users: UserRow;
    /** A token is good only while its row is here. */
    sessions: { id: string; userId: string; device: string; createdAt: string; expiresAt: string };
    passwordResets: { codeHash: string; userId: string; expiresAt: string };
    /** Each of Apple's identity tokens signs in once. */
    usedNonces: { nonceHash: string; usedAt: string };
  }
}

declare module '../../platform/pipeline/context' {
  interface Events {
    'account.invited': { userId: string; inviteCode: string };
    'account.deleted': { userId: string };
  }
  interface Jobs {
    'account.mailReset': { email: string };
  }
}
