// Asked once, after the first sign-in.
import { useTranslation } from 'react-i18next';
import { useNameForm } from '@/forms/useNameForm';
import { TextField } from '../fields/TextField';
import { Page } from '../shell/Page';
import { AppText } from '../ui/AppText';
import { ActionButton } from '../ui/Buttons';

export function NamePrompt() {
  const { t } = useTranslation();
  const { field, save } = useNameForm();
  return (
    <Page
      title={t('signIn.nameTitle')}
      footer={<ActionButton label={t('common.continue')} onPress={save} />}
    >
      <AppText>{t('signIn.nameWhy')}</AppText>
      <TextField {...field} />
    </Page>
  );
}
