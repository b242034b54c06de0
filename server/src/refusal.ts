/** A request that is turned away, with the status and the body to send. */
export class Refusal extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export const timedOut = () => new Refusal(504, 'timeout', 'The server could not finish in time. Try again.');
