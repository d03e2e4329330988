// How the local issuer plays one provider. It is written from that provider's documentation.
import type { JWTPayload } from 'jose';
import { z } from 'zod';

export interface Imitation {
  title: string;
  issuer: string;
  clientId: string;
  tokenSeconds: number;
  /** The requests that it takes. */
  request: z.ZodType<AuthorizeRequest>;
  cancelError: string;
  people: (JWTPayload & { email: string })[];
}

export const words = z.string().transform((list) => list.split(' ').filter(Boolean));

export const authorizeRequest = (clientId: string) =>
  z.object({
    client_id: z.literal(clientId),
    // In place of a registered https address: our callback, on this computer.
    redirect_uri: z.string().regex(/^http:\/\/(127\.0\.0\.1|localhost):\d+\/auth\/callback$/),
    response_type: z.string(),
    response_mode: z.literal('form_post'),
    scope: words,
    state: z.string().optional(),
    nonce: z.string().optional(),
  });
export type AuthorizeRequest = z.infer<ReturnType<typeof authorizeRequest>>;
