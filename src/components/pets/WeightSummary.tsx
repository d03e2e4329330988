// The top of a pet's page: its weight, how far it has come, and a small chart.
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { progressOf } from '@core/coaching/standing';
import { dayOf } from '@core/days';
import { shownWeight } from '@core/units';
import { useTimeZone, useUnits } from '@/hooks/useClient';
import { useToday } from '@/hooks/useClock';
import { links } from '@/links';
import * as describe from '@/text/describe';
import * as format from '@/text/format';
import { dataTones } from '@/theme/tokens';
import { PetAlerts } from '../alerts/PetAlerts';
import { WeightPlot } from '../chart/WeightPlot';
import { PetPortrait } from '../drawings/PetPortrait';
import type { PetProps } from '../shell/withPet';
import { AppText } from '../ui/AppText';
import { Bar, Hero } from '../ui/Figures';
import { Column, Row, usePanelStyles } from '../ui/Layout';
import { Tappable } from '../ui/Tappable';
import { Standing } from './Standing';

const RECENT_READINGS = 26;

function GoalProgress({ file }: PetProps) {
  const { t } = useTranslation();
  const units = useUnits();
  const progress = progressOf(file);
  if (!progress) return null;
  return (
    <Column gap="sm">
      <AppText kind="tag">
        {t('pets.progress', { percent: format.percent(Math.floor(progress.share * 100)) })}
      </AppText>
      <Bar parts={[{ tone: dataTones.weight, amount: progress.share }]} whole={1} />
      <Row spread>
        <AppText kind="figure" tone="inkSoft">
          {t('pets.start', { weight: format.weight(progress.startKg, units) })}
        </AppText>
        <AppText kind="figure" tone="inkSoft">
          {t('pets.goal', { weight: format.roughWeight(progress.goalKg, units) })}
        </AppText>
      </Row>
    </Column>
  );
}

export function WeightSummary({ file, children }: PetProps & { children: ReactNode }) {
  const { t } = useTranslation();
  const units = useUnits();
  const today = useToday();
  const timeZone = useTimeZone();
  const { pet, weights } = file;
  const latest = weights.at(-1);
  return (
    <>
      <Column>
        <Row spread>
          <Hero
            figure={format.number(latest && shownWeight(latest.kg, units))}
            unit={t(`units.${units}`)}
          />
          <PetPortrait species={pet.species} size={64} />
        </Row>
        <AppText>{describe.joined(describe.breedName(pet), describe.age(pet, today))}</AppText>
        {latest && (
          <AppText kind="caption">
            {t('pets.lastWeighed', { day: describe.day(dayOf(latest.at, timeZone), today) })}
          </AppText>
        )}
      </Column>
      <PetAlerts file={file} />
      <GoalProgress file={file} />
      <Standing file={file} />
      {children}
      <Tappable
        aria-label={t('chart.open')}
        onPress={() => router.push(links.chart(pet.id))}
        style={usePanelStyles().panel}
      >
        <WeightPlot
          file={file}
          first={Math.max(0, weights.length - RECENT_READINGS)}
          range="all"
          height={132}
        />
      </Tappable>
    </>
  );
}
