// Signing in: by a mailed link or code, or with Apple or Google.
import { z } from 'zod';
import { timeZone } from '../model/fields';
import { user, weightUnit } from '../model/household';

export const MAIL_CODE_LENGTH = 6;
export const MAIL_MINUTES = 10;

export const emailAddress = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const mailRequest = z.object({
  email: emailAddress,
  /** Whether the mail's link opens the phone app or the web app. */
  opens: z.enum(['web', 'app']).default('web'),
});
export type MailRequest = z.infer<typeof mailRequest>;

export const mailCode = z
  .string()
  .max(40)
  .overwrite((typed) => typed.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${MAIL_CODE_LENGTH}}$`), `Must have ${MAIL_CODE_LENGTH} digits`);

export const providerName = z.enum(['apple', 'google']);
export type ProviderName = z.infer<typeof providerName>;

export const providerList = z.object({ providers: z.array(providerName) });

/** Where the app takes a provider's answer: a path of the web app, and the phone app's link. */
export const RETURN_PATH = '/signed-in';
export const PHONE_RETURN_URL = 'tuckwell://signed-in';

/** The names are those of OAuth with PKCE, so that an OAuth library can send it. */
export const providerStart = z.object({
  redirect_uri: z.string().max(500),
  state: z.string().regex(/^[\w-]{1,100}$/),
  /** The SHA-256 of the device's secret, in base64url. */
  code_challenge: z.string().regex(/^[\w-]{43}$/),
});
export type ProviderStart = z.infer<typeof providerStart>;

/** What the fragment of the return address holds, beside the `state` that the app sent. */
export const providerAnswer = z.union([
  z.object({ id_token: z.string() }),
  z.object({
    error: z.enum(['cancelled', 'throttled', 'provider_unavailable']),
    retryAfterSeconds: z.coerce.number().int().optional(),
  }),
]);
export type ProviderAnswer = z.infer<typeof providerAnswer>;

export const proof = z.discriminatedUnion('method', [
  z.object({ method: z.literal('link'), token: z.string().max(200) }),
  z.object({ method: z.literal('code'), email: emailAddress, code: mailCode }),
  z.object({
    method: providerName,
    idToken: z.string().max(8000),
    /** The secret that the token's nonce was bound to. */
    deviceSecret: z.string().max(200),
  }),
]);
export type Proof = z.infer<typeof proof>;
export type ProviderProof = Extract<Proof, { method: ProviderName }>;

export const sessionRequest = z.object({
  proof,
  /** These two are used only when the sign-in makes a new account. */
  timeZone: timeZone.default('UTC'),
  units: weightUnit.default('kg'),
});
export type SessionRequest = z.infer<typeof sessionRequest>;

export const session = z.object({ token: z.string(), user });
export type Session = z.infer<typeof session>;
