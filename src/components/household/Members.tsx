// The people in the household, and the two ways that one stops being in it.
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { dayOf } from '@core/days';
import type { Member } from '@core/model/household';
import { useAttempt } from '@/hooks/useAttempt';
import { useClient, useIsOwner, useLedger, useOwnId, useTimeZone } from '@/hooks/useClient';
import { useIsReadOnlyMember } from '@/hooks/useTier';
import { useUnsentWarning } from '@/hooks/useUnsentWarning';
import * as describe from '@/text/describe';
import * as format from '@/text/format';
import { corner } from '@/theme/tokens';
import { themedStyles } from '@/theme/usePalette';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/Buttons';
import { confirm } from '../ui/Confirm';
import { Section } from '../ui/Layout';
import { ListRow, RowGroup } from '../ui/Rows';

function MemberRow({ member }: { member: Member }) {
  const { t } = useTranslation();
  const client = useClient();
  const [attempt] = useAttempt();
  const [isOwner, timeZone] = [useIsOwner(), useTimeZone()];
  const isSelf = useLedger(({ user }) => user.id === member.userId);
  const isReadOnly = useIsReadOnlyMember(member.userId);
  const name = member.displayName ?? t('household.unnamed');
  const standing =
    member.role === 'owner'
      ? t('household.owner')
      : t('household.since', { date: format.date(dayOf(member.joinedAt, timeZone)) });

  async function remove() {
    const question = {
      title: t('household.removeTitle', { name }),
      body: t('household.removeBody'),
      action: t('household.remove'),
    };
    if (await confirm({ ...question, isDestructive: true }))
      await attempt(() => client.removeMember(member.userId));
  }

  return (
    <ListRow
      leading={
        <View aria-hidden style={useStyles().initial}>
          <AppText kind="rowTitle">{Array.from(name)[0]}</AppText>
        </View>
      }
      title={name}
      detail={describe.joined(
        isSelf && t('household.you'),
        standing,
        isReadOnly && t('readOnly.tag'),
      )}
      trailing={
        isOwner &&
        !isSelf && (
          <IconButton icon="close" label={t('household.removeNamed', { name })} onPress={remove} />
        )
      }
    />
  );
}

export function Members() {
  const { t } = useTranslation();
  const members = useLedger(({ household }) => household.members);
  return (
    <Section label={t('household.members')}>
      <RowGroup>
        {members.map((member) => (
          <MemberRow key={member.userId} member={member} />
        ))}
      </RowGroup>
    </Section>
  );
}

export function LeaveRow() {
  const { t } = useTranslation();
  const client = useClient();
  const [attempt] = useAttempt();
  const ownId = useOwnId();
  const unsent = useUnsentWarning();

  async function leave() {
    const body = unsent ? `${unsent} ${t('household.leaveBody')}` : t('household.leaveBody');
    const question = { title: t('household.leaveTitle'), body, action: t('household.leaveAction') };
    if (await confirm({ ...question, isDestructive: true }))
      await attempt(() => client.removeMember(ownId));
  }

  return (
    <ListRow
      icon="signOut"
      tone="alert"
      title={t('household.leave')}
      trailing={null}
      onPress={leave}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  initial: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corner.round,
    borderWidth: 1,
    borderColor: palette.outline,
  },
}));
