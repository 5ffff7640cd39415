export type ErrorKey = `error.${string}`;

/** A refusal whose cause the user should read; `key` names its sentence in the locale files. */
export class UserError extends Error {
  constructor(
    readonly key: ErrorKey,
    readonly values: Record<string, string | number> = {},
  ) {
    super(key);
  }
}
