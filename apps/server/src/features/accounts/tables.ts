export interface UserRow {
  id: string;
  email: string;
  name: string;
  passwordHash: string;
  createdAt: string;
}

declare module '../../platform/database/tables' {
  interface Tables {
    users: UserRow;
    /** A token is good only while its row is here. */
    sessions: { id: string; userId: string; createdAt: string; expiresAt: string };
  }
}
