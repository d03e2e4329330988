// The first screen: what Tuckwell is, and the ways in.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { emailAddress } from '@core/api/auth';
import { matching } from '@/forms/readers';
import { useTextForm } from '@/forms/useTextForm';
import { useClientState } from '@/hooks/useClient';
import { useHeldInvite } from '@/hooks/useHeldInvite';
import { useSignIn } from '@/hooks/useSignIn';
import { useServices } from '@/services/services';
import { space } from '@/theme/tokens';
import { pair } from '../drawings/art/pair';
import { Mark } from '../drawings/Mark';
import { PetPair } from '../drawings/PetPair';
import { TextField } from '../fields/TextField';
import { Page } from '../shell/Page';
import { StorageNotice } from '../sync/StorageNotice';
import { AppText } from '../ui/AppText';
import { ActionButton } from '../ui/Buttons';
import { Disclaimer } from '../ui/Disclaimer';
import { Column, Row } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { ProviderButtons } from './ProviderButtons';

const PICTURE_WIDTH = { min: 96, max: 300 };
/** With extras beneath, the page scrolls anyway and would leave the picture no room. */
const HEIGHT_WITH_EXTRAS = 120;

/** Takes only the room that the rest leaves, so that the disclaimer stays in sight. */
function Picture({ minHeight }: { minHeight: number }) {
  const [height, setHeight] = useState(0);
  const width = Math.min((height * pair.width) / pair.height, PICTURE_WIDTH.max);
  return (
    <Column
      style={[styles.room, { minHeight }]}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      <Column centred style={[StyleSheet.absoluteFill, styles.picture]}>
        {width >= PICTURE_WIDTH.min && <PetPair width={width} />}
      </Column>
    </Column>
  );
}

export function Greeting({ email, onSent }: { email: string; onSent: (email: string) => void }) {
  const { t } = useTranslation();
  const { SignInExtras } = useServices();
  const hasExpired = useClientState(({ session }) => session === 'expired');
  const isInvited = useHeldInvite() !== undefined;
  const { sendMail, isBusy, failure } = useSignIn();
  const { form, submitWith } = useTextForm({ email }, (values, take) =>
    take('email', matching(emailAddress, values.email, t('signIn.badEmail'))),
  );
  const send = submitWith(async (to) => {
    // So that the next page hears it open, and makes room.
    Keyboard.dismiss();
    if (await sendMail(to)) onSent(to);
  });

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
      <Picture minHeight={SignInExtras ? HEIGHT_WITH_EXTRAS : 0} />
      <StorageNotice />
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
        <ProviderButtons />
      </Column>
      <Disclaimer />
      {SignInExtras && <SignInExtras />}
    </Page>
  );
}

const styles = StyleSheet.create({
  masthead: { paddingTop: space.xl },
  room: { flexGrow: 1, marginVertical: -space.md },
  picture: { justifyContent: 'center' },
});
