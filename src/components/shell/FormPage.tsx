// A page with a pinned Save, which says so when a field that may be out of sight needs mending.
import { useEffect, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../ui/AppText';
import { ActionButton, type Action } from '../ui/Buttons';
import { hideToast } from '../ui/Toast';
import { Page } from './Page';

interface Props extends Omit<ComponentProps<typeof Page>, 'footer'> {
  save: Action;
  errorCount: number;
}

export function FormPage({ save, errorCount, ...page }: Props) {
  const { t } = useTranslation();
  // An Undo from the last screen would sit right above Save.
  useEffect(hideToast, []);

  const footer = (
    <>
      {errorCount > 0 && (
        <AppText kind="caption" tone="alert" centred>
          {t('fields.toMend', { count: errorCount })}
        </AppText>
      )}
      <ActionButton {...save} />
    </>
  );
  return <Page {...page} footer={footer} />;
}
