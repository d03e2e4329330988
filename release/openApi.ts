// Describes the API in OpenAPI, from the schemas that its routes are checked with.
import swagger from '@fastify/swagger';
import Fastify, { type FastifySchema } from 'fastify';
import {
  createJsonSchemaTransform,
  createJsonSchemaTransformObject,
} from 'fastify-type-provider-zod';
import { z } from 'zod';
import { errorReply } from '@core/api/errors';
import { receipt } from '@core/api/writes';
import { entryDetails, feedEntry } from '@core/model/entry';
import { day, id, instant } from '@core/model/fields';
import { household, user } from '@core/model/household';
import { change } from '@core/model/ledger';
import { plan } from '@core/model/plan';
import { version } from '../package.json';
import { applyZodSchemas } from '../server/http/schemas';
import { OPEN_ROUTES, SIGNED_IN_ROUTES } from '../server/routes/api';
import { healthRoutes } from '../server/routes/health';
import type { Services } from '../server/services';

export const OPEN_API_FILE = 'docs/openapi.json';

/** Those that several routes share, so that each is written out once. */
const NAMED = {
  Id: id,
  Instant: instant,
  Day: day,
  User: user,
  Household: household,
  Plan: plan,
  Entry: entryDetails,
  Feed: feedEntry,
  Change: change,
  Receipt: receipt,
  Error: errorReply,
};

const GROUPS = [
  { groups: { Health: healthRoutes, ...OPEN_ROUTES }, security: [] },
  { groups: SIGNED_IN_ROUTES, security: [{ bearer: [] }] },
];

/** No handler is run, so none is needed. */
const NO_SERVICES = {} as Services;

const withErrors = ({ response, ...schema }: FastifySchema = {}) => ({
  ...schema,
  response: { ...(response as object), default: errorReply },
});

/** A later release may add fields to a reply, and a generated client must let them pass. */
function leaveOpen({ jsonSchema }: { jsonSchema: z.core.JSONSchema.BaseSchema }) {
  if (jsonSchema.additionalProperties === false) delete jsonSchema.additionalProperties;
}

export async function describeApi() {
  const schemaRegistry = z.registry<{ id: string }>();
  for (const [name, schema] of Object.entries(NAMED)) schemaRegistry.add(schema, { id: name });
  const options = { schemaRegistry, zodToJsonConfig: { override: leaveOpen } };

  const app = Fastify({ exposeHeadRoutes: false });
  applyZodSchemas(app);
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {
        title: 'Tuckwell',
        version,
        description: 'api.md gives the rules behind the routes.',
      },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: createJsonSchemaTransform(options),
    transformObject: createJsonSchemaTransformObject(options),
  });
  for (const { groups, security } of GROUPS) {
    for (const [tag, routes] of Object.entries(groups)) {
      await app.register(async (group) => {
        group.addHook('onRoute', (route) => {
          route.schema = { ...withErrors(route.schema), tags: [tag], security };
        });
        await group.register(routes, NO_SERVICES);
      });
    }
  }
  await app.ready();
  return app.swagger();
}
