// What a load balancer or a supervisor asks. Neither is rate-limited, or logged when it passes.
import { z } from 'zod';
import { gives, type Routes } from '../http/schemas';

const check = (summary: string) => ({
  logLevel: 'warn' as const,
  ...gives(z.object({ ok: z.boolean() }), summary),
});

export const healthRoutes: Routes = (app, { pool }, done) => {
  app.get('/health', check('Whether the server and its database answer'), async () => {
    await pool.query('select 1');
    return { ok: true };
  });
  app.get('/health/live', check('Whether the process answers'), () => ({ ok: true }));
  done();
};
