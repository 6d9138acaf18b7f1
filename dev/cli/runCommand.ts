/** A failure that the person at the terminal can correct. Its message is the whole report. */
export class CommandError extends Error {}

function isParseArgsError(error: unknown): error is Error {
  return (
    error instanceof Error && 'code' in error && String(error.code).startsWith('ERR_PARSE_ARGS_')
  );
}

/**
 * Runs a command and exits with status 1 if it rejects. A CommandError or an error of `parseArgs`
 * prints one line. Any other error is a defect, and prints its stack.
 */
export function runCommand(command: () => Promise<void>): void {
  command().catch((error: unknown) => {
    const isExpected = error instanceof CommandError || isParseArgsError(error);
    console.error(isExpected ? `Error: ${error.message.replaceAll('\n', ' ')}` : error);
    process.exit(1);
  });
}
