/** A failure that the operator can correct. Its message says what to do, so it needs no stack trace. */
export class StartupError extends Error {}

export function exitWithError(error: unknown): never {
  console.error(error instanceof StartupError ? error.message : error);
  process.exit(1);
}
