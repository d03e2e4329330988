// Gets a proof from the dev server, and signs in with it the usual way.
import { useState } from 'react';
import { proof } from '@core/api/auth';
import { useAttempt } from '@/hooks/useAttempt';
import { useSignIn } from '@/hooks/useSignIn';
import { apiUrl } from '@/services/apiUrl';
import { deviceTimeZone, locale } from '@/services/locale';
import { TEST_LOGIN_PATH, type TestLogin, type TestLoginRequest } from '../api';

const NO_PROOF = 'The dev server could not open that account. Its terminal may say why.';

async function fetchProof(login: TestLogin) {
  const request: TestLoginRequest = { login, timeZone: deviceTimeZone(), units: locale.weightUnit };
  const response = await fetch(apiUrl() + TEST_LOGIN_PATH, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(request),
  });
  return proof.parse(await response.json());
}

export function useTestLogin() {
  const { signIn, failure } = useSignIn();
  const [chosen, setChosen] = useState<TestLogin | null>(null);
  const [hasNoProof, setHasNoProof] = useState(false);
  const [attempt, isBusy] = useAttempt(() => setHasNoProof(true));
  return {
    opening: isBusy ? chosen : null,
    failure: hasNoProof ? NO_PROOF : failure,
    open: (login: TestLogin) =>
      attempt(async () => {
        setChosen(login);
        setHasNoProof(false);
        await signIn(await fetchProof(login));
      }),
  };
}
