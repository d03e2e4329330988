// What each of the server's programs does first and last: read `.env`, and explain a failure.
import { existsSync } from 'node:fs';
import { DrizzleQueryError } from 'drizzle-orm';

function reasons(error: unknown): string[] {
  if (error instanceof AggregateError) return error.errors.flatMap(reasons);
  // Its own message is only the statement.
  if (error instanceof DrizzleQueryError) return reasons(error.cause);
  return error instanceof Error ? [error.message, ...reasons(error.cause)] : [];
}

export function runEntry(whenItFails: string, main: () => Promise<void>) {
  if (existsSync('.env')) process.loadEnvFile();
  main().catch((error: unknown) => {
    console.error([whenItFails, ...reasons(error)].join('\n'));
    process.exit(1);
  });
}
