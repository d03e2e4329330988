// One kind of reminder: its switch and, while that is on, its settings.
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ReminderChoices } from '@core/reminders/choices';
import { AppText } from '../ui/AppText';
import type { IconName } from '../ui/Icon';
import { Column } from '../ui/Layout';
import { ListRow, RowGroup } from '../ui/Rows';
import { Toggle } from '../ui/Toggle';

export interface CardProps<Chosen> {
  chosen: Chosen;
  /** Says when the next one comes. */
  next: string | null;
  onChange: (changes: Partial<Chosen>) => unknown;
}

interface Props extends CardProps<{ isOn: boolean }> {
  part: keyof ReminderChoices;
  icon: IconName;
  children: ReactNode;
}

export function ReminderCard({ part, icon, chosen: { isOn }, next, onChange, children }: Props) {
  const { t } = useTranslation();
  const title = t(`reminders.${part}`);
  return (
    <Column gap="sm">
      <RowGroup>
        <ListRow
          icon={icon}
          title={title}
          detail={(isOn && next) || t(`reminders.${part}Off`)}
          trailing={<Toggle label={title} isOn={isOn} onChange={(isOn) => onChange({ isOn })} />}
        />
        {isOn && children}
      </RowGroup>
      {isOn && <AppText kind="caption">{t(`reminders.${part}Note`)}</AppText>}
    </Column>
  );
}
