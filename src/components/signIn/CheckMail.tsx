// After the mail is sent: its code, for mail read on another device.
import { useTranslation } from 'react-i18next';
import { MAIL_MINUTES, mailCode } from '@core/api/auth';
import { matching } from '@/forms/readers';
import { useTextForm } from '@/forms/useTextForm';
import { useSignIn } from '@/hooks/useSignIn';
import { useServices } from '@/services/services';
import { TextField } from '../fields/TextField';
import { Page } from '../shell/Page';
import { AppText } from '../ui/AppText';
import { ActionButton } from '../ui/Buttons';
import { Notice } from '../ui/Notice';
import { showToast } from '../ui/Toast';

export function CheckMail({ email, onBack }: { email: string; onBack: () => void }) {
  const { t } = useTranslation();
  const { SignInExtras } = useServices();
  const { signIn, sendMail, isBusy, failure } = useSignIn();
  const { form, submitWith } = useTextForm({ code: '' }, ({ code }, take) =>
    take('code', matching(mailCode, code, t('signIn.badCode'))),
  );
  const submit = submitWith((code) => signIn({ method: 'code', email, code }));

  async function resend() {
    if (await sendMail(email)) showToast(t('signIn.resent'));
  }

  return (
    <Page
      title={t('signIn.checkMail')}
      back={onBack}
      footer={<ActionButton label={t('signIn.action')} isBusy={isBusy} onPress={submit} />}
    >
      <AppText>{t('signIn.sentTo', { email, minutes: MAIL_MINUTES })}</AppText>
      <TextField
        form={form}
        name="code"
        label={t('signIn.code')}
        isLarge
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={submit}
      />
      {failure ? <Notice isAlert text={failure} /> : null}
      <ActionButton look="outline" icon="mail" label={t('signIn.resend')} onPress={resend} />
      {SignInExtras && <SignInExtras />}
    </Page>
  );
}
