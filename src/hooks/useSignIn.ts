// The steps of signing in, with any failure kept on the screen.
import { Platform } from 'react-native';
import type { Proof } from '@core/api/auth';
import { Refusal } from '@core/api/errors';
import { deviceTimeZone, locale } from '@/services/locale';
import { WindowNotOpened, type ProviderOffer } from '@/services/providerSignIn';
import * as describe from '@/text/describe';
import { t } from '@/text/i18n';
import { useAttemptWithFailure } from './useAttempt';
import { useClient } from './useClient';

function describeProviderFailure(error: unknown) {
  if (error instanceof WindowNotOpened) {
    return t(Platform.OS === 'web' ? 'providers.popUpBlocked' : 'providers.noBrowser');
  }
  // The usual words for this are about a mailed code.
  const isBadProof = error instanceof Refusal && error.problem.code === 'bad_proof';
  return isBadProof ? t('providers.notAccepted') : describe.failure(error);
}

export function useSignIn(describeFailure = describe.failure) {
  const client = useClient();
  const { run, isBusy, failure } = useAttemptWithFailure(describeFailure);
  const startSession = (proof: Proof) =>
    client.signIn({ proof, timeZone: deviceTimeZone(), units: locale.weightUnit });
  return {
    isBusy,
    failure,
    sendMail: (email: string) =>
      run(() => client.requestSignInMail({ email, opens: Platform.OS === 'web' ? 'web' : 'app' })),
    signIn: (proof: Proof) => run(() => startSession(proof)),
    signInWith: (offer: ProviderOffer) =>
      run(async () => {
        const proof = await offer.prompt();
        if (proof) await startSession(proof);
      }),
  };
}

export const useProviderSignIn = () => useSignIn(describeProviderFailure);
