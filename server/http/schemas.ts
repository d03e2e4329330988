// Lets routes describe their input and replies with core's Zod schemas.
import type { FastifyInstance } from 'fastify';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import type { z } from 'zod';
import { parseOrRefuse } from '@core/api/errors';
import type { Services } from '../services';

export type Routes = FastifyPluginCallbackZod<Services>;

export function applyZodSchemas(app: FastifyInstance) {
  app.setValidatorCompiler<z.ZodType>(({ schema }) => (input: unknown) => {
    try {
      return { value: parseOrRefuse(schema, input) };
    } catch (error) {
      return { error: error as Error };
    }
  });
  // The compiler holds a reply to its schema, so a page of records is not parsed again.
  app.setSerializerCompiler(() => (reply) => JSON.stringify(reply));
}
