// Where a mailed link lands. It waits for a tap, because mail scanners open links too.
import { Redirect, router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { PetPair } from '@/components/drawings/PetPair';
import { Page } from '@/components/shell/Page';
import { ActionButton } from '@/components/ui/Buttons';
import { Disclaimer } from '@/components/ui/Disclaimer';
import { Notice } from '@/components/ui/Notice';
import { Empty } from '@/components/ui/Placeholder';
import { useIsSignedIn } from '@/hooks/useClient';
import { useSignIn } from '@/hooks/useSignIn';
import { goBack, links } from '@/links';

const leave = () => goBack(links.pets);

/** On a phone the link opens over Welcome or the app, which a redirect would leave underneath. */
function StepAside() {
  useFocusEffect(leave);
  return null;
}

export default function SignInByLink() {
  const { t } = useTranslation();
  const { token } = useLocalSearchParams<{ token?: string }>();
  const { signIn, isBusy, failure } = useSignIn();
  if (useIsSignedIn()) return <StepAside />;
  if (!token) return <Redirect href={links.welcome} />;
  return (
    <Page
      footer={
        <>
          <ActionButton
            label={t('signIn.action')}
            isBusy={isBusy}
            onPress={() => signIn({ method: 'link', token })}
          />
          <ActionButton
            look="quiet"
            label={t('signIn.newLink')}
            onPress={() => router.dismissTo(links.welcome)}
          />
        </>
      }
    >
      <Empty
        picture={<PetPair width={220} />}
        title={t('signIn.linkTitle')}
        text={t('signIn.linkText')}
      />
      {failure ? <Notice isAlert text={failure} /> : null}
      <Disclaimer />
    </Page>
  );
}
