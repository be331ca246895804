/** Thrown when an input or edit breaks a rule. Its `message` is written for the user and is shown verbatim. */
export class RefusalError extends Error {
  name = 'RefusalError';
}
