// The dev mailbox and the test logins, under the sign-in form.
import { Linking } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Section } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { ListRow, RowGroup } from '@/components/ui/Rows';
import { apiUrl } from '@/services/apiUrl';
import { size } from '@/theme/tokens';
import { MAILBOX_PATH } from '../api';
import { DEMO_PEOPLE } from '../demo/people';
import { useTestLogin } from './useTestLogin';

const LOGINS = [
  {
    login: 'owner',
    icon: 'pets',
    title: 'Demo owner',
    detail: `${DEMO_PEOPLE.owner.name}, three pets, months of history`,
  },
  {
    login: 'member',
    icon: 'people',
    title: 'Demo member',
    detail: `${DEMO_PEOPLE.member.name}, in the same household`,
  },
  { login: 'newcomer', icon: 'invite', title: 'New account', detail: 'Empty, on the free tier' },
] as const;

export function DevPanel() {
  const { open, opening, failure } = useTestLogin();
  return (
    <Section label="Development only">
      {failure ? <Notice isAlert text={failure} /> : null}
      <RowGroup>
        <ListRow
          icon="mail"
          title="Dev mailbox"
          detail="Mail lands here, and is never sent"
          onPress={() => Linking.openURL(apiUrl() + MAILBOX_PATH)}
        />
        {LOGINS.map(({ login, ...row }) => (
          <ListRow
            key={login}
            {...row}
            trailing={opening === login ? <ActivityIndicator size={size.icon} /> : undefined}
            onPress={() => open(login)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
