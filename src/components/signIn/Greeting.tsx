// The first screen: what Tuckwell is, and the ways in.
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { emailAddress } from '@core/api/auth';
import { clamp } from '@core/model/limits';
import { matching } from '@/forms/readers';
import { useTextForm } from '@/forms/useTextForm';
import { useClientState } from '@/hooks/useClient';
import { useHeldInvite } from '@/hooks/useHeldInvite';
import { useSignIn } from '@/hooks/useSignIn';
import { useServices } from '@/services/services';
import { space } from '@/theme/tokens';
import { Mark } from '../drawings/Mark';
import { PetPair } from '../drawings/PetPair';
import { TextField } from '../fields/TextField';
import { Page } from '../shell/Page';
import { AppText } from '../ui/AppText';
import { ActionButton } from '../ui/Buttons';
import { Disclaimer } from '../ui/Disclaimer';
import { Column, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';

export function Greeting({ email, onSent }: { email: string; onSent: (email: string) => void }) {
  const { t } = useTranslation();
  const { SignInExtras } = useServices();
  const { height } = useWindowDimensions();
  const hasExpired = useClientState(({ session }) => session === 'expired');
  const isInvited = useHeldInvite() !== undefined;
  const { sendMail, isBusy, failure } = useSignIn();
  const { form, submitWith } = useTextForm({ email }, (values, take) =>
    take('email', matching(emailAddress, values.email, t('signIn.badEmail'))),
  );
  const send = submitWith(async (to) => (await sendMail(to)) && onSent(to));

  return (
    <Page>
      <Column gap="sm" style={styles.masthead}>
        <Row gap="md">
          <Mark size={40} />
          <AppText kind="brand" role="heading">
            {t('common.appName')}
          </AppText>
        </Row>
        <AppText>{t('signIn.pitch')}</AppText>
      </Column>
      <Column centred style={styles.picture}>
        <PetPair width={clamp(height - 500, { min: 150, max: 300 })} />
      </Column>
      {hasExpired && <Notice text={t('signIn.expired')} />}
      {isInvited && <Notice icon="invite" text={t('signIn.invited')} />}
      <Column gap="md">
        <TextField
          form={form}
          name="email"
          label={t('signIn.email')}
          placeholder={t('signIn.emailExample')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          onSubmitEditing={send}
        />
        {failure ? <Notice isAlert text={failure} /> : null}
        <ActionButton label={t('signIn.sendMail')} isBusy={isBusy} onPress={send} />
      </Column>
      <Disclaimer />
      {SignInExtras && <SignInExtras />}
    </Page>
  );
}

const styles = StyleSheet.create({
  masthead: { paddingTop: space.xl },
  picture: { flexGrow: 1, justifyContent: 'center' },
});
