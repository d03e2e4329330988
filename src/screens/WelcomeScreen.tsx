import { Redirect } from 'expo-router';
import { useState } from 'react';
import { CheckMail } from '@/components/signIn/CheckMail';
import { Greeting } from '@/components/signIn/Greeting';
import { useIsSignedIn } from '@/hooks/useClient';
import { links } from '@/links';

export function WelcomeScreen() {
  const [{ email, isSent }, setMail] = useState({ email: '', isSent: false });
  if (useIsSignedIn()) return <Redirect href={links.pets} />;
  return isSent ? (
    <CheckMail email={email} onBack={() => setMail({ email, isSent: false })} />
  ) : (
    <Greeting email={email} onSent={(to) => setMail({ email: to, isSent: true })} />
  );
}
