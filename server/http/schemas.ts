// Lets routes describe their input and replies with core's Zod schemas.
import type { FastifyInstance } from 'fastify';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { parseOrRefuse } from '@core/api/errors';
import type { Services } from '../services';

export type Routes = FastifyPluginCallbackZod<Services>;

/** A route's options: its reply, a line for the API's description, and what it takes. */
export const gives = <Reply extends z.ZodType, Input extends object>(
  reply: Reply,
  summary: string,
  input = {} as Input,
) => ({ schema: { summary, ...input, response: { 200: reply } } });

export const givesNothing = <Input extends object>(summary: string, input = {} as Input) => ({
  schema: { summary, ...input, response: { 204: z.undefined() } },
});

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
