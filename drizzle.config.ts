// Tells `npm run db:generate` where the tables are described and where migrations go.
import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'postgresql',
  casing: 'snake_case',
  schema: './server/db/schema',
  out: './server/db/migrations',
});
