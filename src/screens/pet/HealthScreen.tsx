import { useTranslation } from 'react-i18next';
import { possibleConditions } from '@core/coaching/health';
import type { Condition } from '@core/model/pet';
import { ConditionRows } from '@/components/health/ConditionRows';
import { HoldNotice } from '@/components/health/HoldNotice';
import { HoldRows } from '@/components/health/HoldRows';
import { ReadOnlyPet } from '@/components/pro/ReadOnly';
import { Page } from '@/components/shell/Page';
import { withPet } from '@/components/shell/withPet';
import { AppText } from '@/components/ui/AppText';
import { Section } from '@/components/ui/Layout';
import { useSubmit } from '@/hooks/useSubmit';
import { useMayManage, useReadOnlyReason } from '@/hooks/useTier';
import { links } from '@/links';

export const HealthScreen = withPet(function Health({ file }) {
  const { t } = useTranslation();
  const { pet } = file;
  const submit = useSubmit();
  const save = (conditions: Condition[]) =>
    submit({ type: 'setHealth', petId: pet.id, conditions });
  return (
    <Page title={t('health.pageTitle', pet)} back={links.pet(pet.id)}>
      {useReadOnlyReason(pet.id) === 'pet_read_only' && <ReadOnlyPet pet={pet} />}
      <Section label={t('health.question')}>
        <ConditionRows
          asked={possibleConditions(pet)}
          conditions={pet.conditions}
          onChange={useMayManage(pet.id) && save}
        />
        {pet.conditions.length === 0 && <AppText kind="caption">{t('health.why')}</AppText>}
      </Section>
      <HoldNotice file={file} />
      <HoldRows file={file} />
    </Page>
  );
});
