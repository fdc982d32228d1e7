/** Runs a command-line script. A failure prints its message without a stack trace. */
export async function runScript(main: () => Promise<void> | void) {
  try {
    await main();
  } catch (error) {
    console.error(error instanceof Error ? error.message : error);
    process.exitCode = 1;
  }
}
