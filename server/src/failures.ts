/** Something that whoever runs the command can put right. It is printed without a stack trace. */
export class OperatorError extends Error {}

/** Answered with its status and its message. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
  ) {
    super(message);
  }
}
