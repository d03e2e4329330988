// Apple and Google in the system's browser, by way of our server. The PKCE verifier is the
// device's secret: only its hash goes through the browser.
import type { AuthSessionResult } from 'expo-auth-session';
import { Platform } from 'react-native';
import {
  PHONE_RETURN_URL,
  providerAnswer,
  providerList,
  RETURN_PATH,
  type ProviderName,
} from '@core/api/auth';
import { refusal, Refusal } from '@core/api/errors';
import { createRequest } from './httpBackend';
import { WindowNotOpened, type ProviderOffer, type ProviderSignIn } from './providerSignIn';

const PROVIDERS_PATH = '/auth/providers';

async function prepareRequest(authorizationEndpoint: string) {
  const { loadAsync } = await import('expo-auth-session');
  const redirectUri =
    Platform.OS === 'web' ? window.location.origin + RETURN_PATH : PHONE_RETURN_URL;
  return loadAsync({ clientId: 'tuckwell', redirectUri }, { authorizationEndpoint });
}

function idTokenOf(result: AuthSessionResult, state: string) {
  if (!('params' in result)) return null;
  const answer = result.params.state === state && providerAnswer.safeParse(result.params).data;
  if (!answer) throw refusal('bad_proof', 'The answer is not to this request');
  if ('id_token' in answer) return answer.id_token;
  const { error: code, retryAfterSeconds } = answer;
  if (code === 'cancelled') return null;
  throw new Refusal({ code, retryAfterSeconds, message: 'No ID token was given' });
}

async function offerOf(name: ProviderName, authorizationEndpoint: string): Promise<ProviderOffer> {
  // Made ahead of each tap, so that the window opens with nothing to wait for.
  let next = await prepareRequest(authorizationEndpoint);
  return {
    name,
    async prompt() {
      const { state, codeVerifier: deviceSecret = '' } = next;
      const result = await next.promptAsync({ authorizationEndpoint }).catch((cause: unknown) => {
        throw new WindowNotOpened({ cause });
      });
      next = await prepareRequest(authorizationEndpoint);
      const idToken = idTokenOf(result, state);
      return idToken ? { method: name, idToken, deviceSecret } : null;
    },
  };
}

export const createBrowserSignIn = (apiUrl: string): ProviderSignIn => ({
  async offers() {
    const request = createRequest(apiUrl);
    const { providers } = await request({ method: 'GET', path: PROVIDERS_PATH }, providerList);
    return Promise.all(
      providers.map((name) => offerOf(name, `${apiUrl}${PROVIDERS_PATH}/${name}`)),
    );
  },
});
