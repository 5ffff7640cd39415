export const OWNER = 'user_id TEXT NOT NULL REFERENCES accounts ON DELETE CASCADE';

export const first = [
  `CREATE TABLE accounts (user_id TEXT PRIMARY KEY, email TEXT NOT NULL UNIQUE,
      password_hash TEXT NOT NULL, stamp INTEGER NOT NULL, epoch TEXT NOT NULL)`,
  `CREATE TABLE tokens (${OWNER}, session TEXT NOT NULL, access_hash TEXT NOT NULL,
      access_until TEXT NOT NULL, refresh_hash TEXT NOT NULL, refresh_until TEXT NOT NULL,
      used INTEGER NOT NULL, PRIMARY KEY (user_id, access_hash))`,
  `CREATE TABLE records (${OWNER}, key TEXT NOT NULL, stamp INTEGER NOT NULL,
      size INTEGER NOT NULL, data TEXT NOT NULL, PRIMARY KEY (user_id, key))`,
  'CREATE UNIQUE INDEX records_stamp ON records (user_id, stamp)',
  `CREATE TABLE commits (${OWNER}, epoch TEXT NOT NULL, stamp INTEGER NOT NULL,
      PRIMARY KEY (user_id, epoch))`,
  `CREATE TABLE sign_in_attempts (email_hash TEXT PRIMARY KEY, count INTEGER NOT NULL,
      until TEXT NOT NULL)`,
  'CREATE INDEX sign_in_attempts_until ON sign_in_attempts (until)',
];
