import type { Generated, Kysely } from 'kysely';

export interface Tables {
  /** `stamp` and `epoch` are those of the account's latest commit; `used` counts towards its quota. */
  accounts: {
    user_id: string;
    email: string;
    password_hash: string;
    stamp: number;
    epoch: string;
    used: Generated<number>;
  };
  /** Pairs of tokens, as hashes. Those that descend from one sign-in share a session. */
  tokens: {
    user_id: string;
    session: string;
    access_hash: string;
    access_until: string;
    refresh_hash: string;
    refresh_until: string;
    used: number;
  };
  records: {
    user_id: string;
    key: string;
    stamp: number;
    size: number;
    data: string;
    /** The names of its images, separated by spaces. */
    images: string;
    parent: string | null;
    state: 'live' | 'deleted' | 'purged';
    /** The server's age when its upkeep first saw the deletion. */
    deleted_at: number | null;
  };
  images: { user_id: string; name: string; size: number; data: string };
  /** One row, which all processes share. */
  upkeep: {
    /** Milliseconds that have passed for certain, and the time at which they were last counted. */
    age: number;
    counted_at: number;
    /** Time during which the server was stopped, if its clock is right, and when it started again. */
    doubted: number;
    doubted_at: number;
    /** Above zero while removed content may still be in the files. */
    removals: number;
    scrubbed_at: number | null;
    probe: string;
  };
  commits: { user_id: string; epoch: string; stamp: number };
  /** By the hash of the address, whether or not it has an account. */
  sign_in_attempts: { email_hash: string; count: number; until: string };
  migrations: { step: number };
}

export type Db = Kysely<Tables>;
