const STACK_FRAME_PATTERN = /^\s+at .+:\d+:\d+\)?$/;

/**
 * Copies only the type and the stack frames of `error`. Its message, cause and other properties can
 * hold user content, such as a file name, a search query or a response body.
 */
export function redactError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(`Thrown value of type ${typeof error}`);

  // A stack starts with the message, whose lines can look like frames.
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => STACK_FRAME_PATTERN.test(line));
  const redactedError = new Error(error.name);
  redactedError.stack = [error.name, ...frames].join('\n');
  return redactedError;
}
