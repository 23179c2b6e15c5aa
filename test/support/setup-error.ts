/** Something that the machine lacks. Its message is one line, and says the fix. */
export class SetupError extends Error {}

/** Runs a command's body, and ends with just the message if it meets a {@link SetupError}. */
export function runCommand(body: () => Promise<void>): void {
  body().catch((error: unknown) => {
    console.error(error instanceof SetupError ? error.message : error);
    process.exit(1);
  });
}
