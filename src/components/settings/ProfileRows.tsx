// A person's own settings.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useNameForm } from '@/forms/useNameForm';
import { useLedger } from '@/hooks/useClient';
import { TextField } from '../fields/TextField';
import { ActionButton } from '../ui/Buttons';
import { ListRow, RowGroup } from '../ui/Rows';
import { Sheet } from '../ui/Sheet';
import { UnitSwitch } from './UnitSwitch';

function NameSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { field, save } = useNameForm(onClose);
  return (
    <Sheet title={t('settings.changeName')} onClose={onClose}>
      <TextField {...field} hint={t('signIn.nameWhy')} />
      <ActionButton label={t('common.save')} onPress={save} />
    </Sheet>
  );
}

export function ProfileRows() {
  const { t } = useTranslation();
  const name = useLedger(({ user }) => user.displayName);
  const [isNaming, setNaming] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow title={t('petForm.name')} value={name} onPress={() => setNaming(true)} />
        <ListRow title={t('settings.units')} trailing={<UnitSwitch />} />
      </RowGroup>
      {isNaming && <NameSheet onClose={() => setNaming(false)} />}
    </>
  );
}
