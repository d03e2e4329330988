// Where the browser is sent: out to the provider, and back to our own app and nowhere else.
import { stringify } from 'node:querystring';
import { z } from 'zod';
import {
  PHONE_RETURN_URL,
  RETURN_PATH,
  type ProviderAnswer,
  type ProviderName,
  type ProviderStart,
} from '@core/api/auth';
import { invalid, Refusal } from '@core/api/errors';
import type { Services } from '../../services';
import type { ServerSettings } from '../../settings';
import { countAttempt } from '../throttle';
import { issueNonce } from './nonces';

export const CALLBACK_PATH = '/auth/callback';

/** Apple's word for it, and Google's. */
const CANCELLED = ['user_cancelled_authorize', 'access_denied'];

export const callbackForm = z.object({
  /** The return address's place in our own list, a dot, and the app's state. */
  state: z.string().regex(/^\d+\.[\w-]{1,100}$/),
  id_token: z
    .string()
    .regex(/^[\w.-]{1,8000}$/)
    .optional(),
  error: z.string().default(''),
});

const returnUrls = ({ appUrl, extraOrigins = [] }: ServerSettings) => [
  PHONE_RETURN_URL,
  ...[appUrl, ...extraOrigins].map((webApp) => webApp + RETURN_PATH),
];

/** In the fragment, which a browser sends to no server, and so to no log. */
const withAnswer = (returnUrl: string, state: string, answer: ProviderAnswer) =>
  `${returnUrl}#${stringify({ state, ...answer })}`;

/** The provider's page, or the app again with the reason why not. */
export async function urlAfterStart(
  services: Services,
  name: ProviderName,
  { redirect_uri, state, code_challenge }: ProviderStart,
  ip: string,
) {
  const { db, now, settings, providers } = services;
  const place = returnUrls(settings).indexOf(redirect_uri);
  if (place < 0) throw invalid('redirect_uri', 'Not an address of this app');
  const provider = providers[name];
  if (!provider) return withAnswer(redirect_uri, state, { error: 'provider_unavailable' });

  try {
    await countAttempt(services, { noncesFromIp: ip });
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    const { retryAfterSeconds } = error.problem;
    return withAnswer(redirect_uri, state, { error: 'throttled', retryAfterSeconds });
  }

  // Apple asks for a space as %20, where URLSearchParams would write a plus.
  return `${provider.authorizeUrl}?${stringify({
    ...provider.authorizeQuery,
    client_id: provider.clientId,
    redirect_uri: (settings.apiUrl ?? settings.appUrl) + CALLBACK_PATH,
    response_mode: 'form_post',
    state: `${place}.${state}`,
    nonce: await issueNonce(db, name, code_challenge, now()),
  })}`;
}

/** The token is passed on unread. It is checked when the app sends it with the device's secret. */
export function urlAfterCallback(settings: ServerSettings, form: z.infer<typeof callbackForm>) {
  const [place, state = ''] = form.state.split('.');
  const returnUrl = returnUrls(settings)[Number(place)];
  if (!returnUrl) throw invalid('state', 'Not a state that this server sent');
  if (form.id_token) return withAnswer(returnUrl, state, { id_token: form.id_token });
  const error = CANCELLED.includes(form.error) ? 'cancelled' : 'provider_unavailable';
  return withAnswer(returnUrl, state, { error });
}
