import { SetupError } from '#engine';

/** Runs a program, and ends it with the message alone when the fault is in how it was set up or called. */
export async function explainingSetup(program: () => Promise<void>): Promise<void> {
  try {
    await program();
  } catch (error) {
    if (!(error instanceof SetupError)) throw error;
    console.error(error.message);
    process.exit(2);
  }
}
