import { useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { formatInviteCode, inviteCode } from '@core/api/invites';
import { obstacleToJoining } from '@core/rules/membership';
import { PetPair } from '@/components/drawings/PetPair';
import { TextField } from '@/components/fields/TextField';
import { Page } from '@/components/shell/Page';
import { AppText } from '@/components/ui/AppText';
import { ActionButton } from '@/components/ui/Buttons';
import { Notice } from '@/components/ui/Notice';
import { Empty } from '@/components/ui/Placeholder';
import { showToast } from '@/components/ui/Toast';
import { matching } from '@/forms/readers';
import { useTextForm } from '@/forms/useTextForm';
import { useAttemptWithFailure } from '@/hooks/useAttempt';
import { useClient, useIsOwner, useLedger } from '@/hooks/useClient';
import { goToTab, links } from '@/links';

export function JoinScreen() {
  const { t } = useTranslation();
  const client = useClient();
  const isOwner = useIsOwner();
  const obstacle = useLedger(obstacleToJoining);
  const linked = inviteCode.safeParse(useLocalSearchParams().code).data;
  const { run, isBusy, failure } = useAttemptWithFailure();
  const { form, submitWith } = useTextForm(
    { code: linked ? formatInviteCode(linked) : '' },
    ({ code }, take) => take('code', matching(inviteCode, code, t('household.badCode'))),
  );

  const join = submitWith(async (code) => {
    if (!(await run(() => client.acceptInvite(code)))) return;
    showToast(t('household.joined'));
    goToTab(links.pets);
  });

  return (
    <Page
      title={t('household.joinTitle')}
      back={links.household}
      footer={
        obstacle ? (
          <ActionButton label={t('plan.toToday')} onPress={() => goToTab(links.today)} />
        ) : (
          <ActionButton label={t('household.join')} isBusy={isBusy} onPress={join} />
        )
      }
    >
      {obstacle ? (
        <Empty
          picture={<PetPair width={200} />}
          title={isOwner ? t('household.cannotJoin') : t('household.alreadyIn')}
          text={isOwner ? t(`problems.${obstacle}`) : t('household.leaveFirst')}
        />
      ) : (
        <>
          <AppText>{t('household.joinIntro')}</AppText>
          <TextField
            form={form}
            name="code"
            label={t('household.code')}
            isLarge
            autoFocus={!linked}
            autoCapitalize="characters"
            autoCorrect={false}
            onSubmitEditing={join}
          />
          {failure ? <Notice isAlert text={failure} /> : null}
        </>
      )}
    </Page>
  );
}
