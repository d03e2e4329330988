// The form for what the household calls a person.
import { MAX_CHARACTERS } from '@core/model/limits';
import { useSubmit } from '@/hooks/useSubmit';
import { useLedger } from '@/hooks/useClient';
import { t } from '@/text/i18n';
import { textIn } from './readers';
import { useTextForm } from './useTextForm';

export function useNameForm(onDone?: () => void) {
  const submit = useSubmit();
  const current = useLedger(({ user }) => user.displayName);
  const { form, submitWith } = useTextForm({ name: current ?? '' }, ({ name }, take) =>
    take('name', textIn(name, MAX_CHARACTERS.personName, t('signIn.noName'))),
  );
  const save = submitWith(async (displayName) => {
    await submit({ type: 'saveProfile', displayName });
    onDone?.();
  });
  const field = {
    form,
    name: 'name',
    label: t('settings.yourName'),
    autoFocus: true,
    autoComplete: 'given-name',
    autoCapitalize: 'words',
    onSubmitEditing: save,
  } as const;
  return { field, save };
}
