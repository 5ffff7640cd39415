/** The token is wrong or has expired, or its account is gone. */
export class Unauthorized extends Error {}

/** A request that is turned down with this status and message. */
export class Refused extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
  ) {
    super(message);
  }
}
