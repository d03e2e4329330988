// Makes an invite and shows its code, which the server keeps only as a hash.
import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatInviteCode, INVITE_DAYS, type NewInvite } from '@core/api/invites';
import { useAttempt } from '@/hooks/useAttempt';
import { useClient, useLedger } from '@/hooks/useClient';
import { shareText } from '@/services/shareText';
import { AppText } from '../ui/AppText';
import { ActionButton } from '../ui/Buttons';
import { Column, Panel } from '../ui/Layout';
import { Sheet } from '../ui/Sheet';

function InviteSheet({ invite, onClose }: { invite: NewInvite; onClose: () => void }) {
  const { t } = useTranslation();
  const name = useLedger(({ user }) => user.displayName);
  const [isCopied, setCopied] = useState(false);
  const code = formatInviteCode(invite.code);
  const message = t('household.inviteMessage', { name, code, link: invite.link });
  return (
    <Sheet title={t('household.inviteReady')} onClose={onClose}>
      <Panel gap="xs">
        <AppText kind="brand" centred selectable testID="invite-code">
          {code}
        </AppText>
        <AppText kind="caption" centred selectable>
          {invite.link}
        </AppText>
      </Panel>
      <AppText>{t('household.inviteTerms', { days: INVITE_DAYS })}</AppText>
      <Column gap="sm">
        {shareText && (
          <ActionButton
            icon="share"
            label={t('household.share')}
            onPress={() => shareText?.(message)}
          />
        )}
        <ActionButton
          look={shareText ? 'outline' : 'solid'}
          icon={isCopied ? 'check' : 'copy'}
          label={isCopied ? t('household.copied') : t('household.copy')}
          onPress={async () => setCopied(await setStringAsync(message))}
        />
      </Column>
    </Sheet>
  );
}

export function InviteButton() {
  const { t } = useTranslation();
  const client = useClient();
  const [attempt, isBusy] = useAttempt();
  const [invite, setInvite] = useState<NewInvite | null>(null);
  return (
    <>
      <ActionButton
        icon="invite"
        label={t('household.invite')}
        isBusy={isBusy}
        onPress={() => attempt(() => client.createInvite().then(setInvite))}
      />
      {invite && <InviteSheet invite={invite} onClose={() => setInvite(null)} />}
    </>
  );
}
