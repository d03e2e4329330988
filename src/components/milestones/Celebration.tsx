// Celebrates a milestone once for each person, over whichever calm screen they are on.
import { router, useSegments } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { cameTooFast, uncelebratedBy } from '@core/coaching/milestones';
import { dayOf } from '@core/days';
import type { Ledger } from '@core/model/ledger';
import type { Milestone } from '@core/model/milestone';
import { useSubmit } from '@/hooks/useSubmit';
import { useLedger, useTimeZone, useUnits } from '@/hooks/useClient';
import { links } from '@/links';
import * as describe from '@/text/describe';
import * as format from '@/text/format';
import { dataTones, size, space } from '@/theme/tokens';
import { themedStyles } from '@/theme/usePalette';
import { TapShield } from '../shell/TapShield';
import type { PetProps } from '../shell/withPet';
import { AppText } from '../ui/AppText';
import { ActionButton } from '../ui/Buttons';
import { Column } from '../ui/Layout';
import { Overlay } from '../ui/Overlay';
import { Rosette } from './Rosette';

function uncelebrated({ user, household, files }: Ledger) {
  const self = household.members.find(({ userId }) => userId === user.id);
  const atHome = Object.values(files).filter(({ pet }) => !pet.archived);
  return self ? atHome.flatMap((file) => uncelebratedBy(file, self)) : [];
}

function News({
  file,
  milestone,
  isTooFast,
}: PetProps & { milestone: Milestone; isTooFast: boolean }) {
  const { t } = useTranslation();
  const { pet, plans, weights } = file;
  const timeZone = useTimeZone();
  const units = useUnits();
  const start = plans.find(({ version }) => version === milestone.planVersion);
  const weight = weights.findLast(({ id }) => id === milestone.weightId);
  return (
    <Column centred gap="sm">
      <Rosette species={pet.species} />
      <AppText kind="label" tone={dataTones.milestone}>
        {describe.joined(
          t('milestones.one'),
          format.dayAndMonth(dayOf(milestone.reachedAt, timeZone)),
        )}
      </AppText>
      <AppText kind="brand" role="heading" centred>
        {t(`milestones.name.${milestone.type}`)}
      </AppText>
      {start && weight && (
        <AppText kind="rowTitle" centred>
          {t('milestones.change', {
            name: pet.name,
            from: format.weight(start.startWeightKg, units),
            to: format.weight(weight.kg, units),
          })}
        </AppText>
      )}
      <AppText centred>{t(`milestones.next.${isTooFast ? 'tooFast' : milestone.type}`)}</AppText>
    </Column>
  );
}

export function Celebration() {
  const { t } = useTranslation();
  const styles = useStyles();
  const submit = useSubmit();
  const { top, bottom } = useSafeAreaInsets();
  const segments: string[] = useSegments();
  // So that it closes even if the device cannot store that it was seen.
  const [closed, setClosed] = useState<string[]>([]);
  const keyOf = ({ id, reachedAt }: Milestone) => id + reachedAt;
  const due = useLedger(uncelebrated).filter((each) => !closed.includes(keyOf(each)));
  // Of several that one pet has passed, the latest stands for all.
  const passed = due.filter(({ petId }) => petId === due[0]?.petId);
  const milestone = passed.at(-1);
  const file = useLedger(({ files }) => milestone && files[milestone.petId]);
  const isCalm = segments.includes('(tabs)') || ['[id]', 'chart'].includes(segments.at(-1) ?? '');
  if (!milestone || !file || !isCalm) return null;

  const isTooFast = cameTooFast(file);
  const closeFor = (link?: (petId: string) => string) => () => {
    setClosed([...closed, ...passed.map(keyOf)]);
    void submit({
      type: 'seeMilestones',
      petId: file.pet.id,
      types: passed.map(({ type }) => type),
    });
    if (link) router.push(link(file.pet.id));
  };

  return (
    <Overlay label={t('milestones.one')} onClose={closeFor()}>
      <Column fills centred style={[styles.page, { paddingTop: top, paddingBottom: bottom }]}>
        <Column key={milestone.id} fills gap="lg" style={styles.column}>
          <ScrollView contentContainerStyle={styles.middle}>
            <News file={file} milestone={milestone} isTooFast={isTooFast} />
          </ScrollView>
          <TapShield>
            <Column gap="sm">
              {!isTooFast && (
                <ActionButton
                  icon="share"
                  label={t('milestones.share')}
                  onPress={closeFor(links.card)}
                />
              )}
              {milestone.type === 'goal' && (
                <ActionButton
                  look="outline"
                  label={t('milestones.seePlan')}
                  onPress={closeFor(links.plan)}
                />
              )}
              <ActionButton
                look={isTooFast ? 'outline' : 'quiet'}
                label={t(isTooFast ? 'common.close' : 'milestones.later')}
                onPress={closeFor()}
              />
            </Column>
          </TapShield>
        </Column>
      </Column>
    </Overlay>
  );
}

const useStyles = themedStyles((palette) => ({
  page: { backgroundColor: palette.page },
  column: { width: '100%', maxWidth: size.column, padding: space.xl },
  middle: { flexGrow: 1, justifyContent: 'center' },
}));
