/** Runs a command, and reports a failure as one line with exit code 1. */
export function runCommand(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(`Error: ${messageOf(error)}`);
    process.exitCode = 1;
  });
}

/** Node's fetch keeps the useful part of a network error in `cause`. */
export function messageOf(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause instanceof Error ? `${error.message} (${error.cause.message})` : error.message;
}
