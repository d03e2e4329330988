// One pet's share of an import: how many weights, from when, and the chart that they will make.
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { PetImport } from '@core/import/review/petImport';
import { sampleOf } from '@core/import/work';
import type { WeightEntry } from '@core/model/entry';
import type { PetFile } from '@core/model/ledger';
import { useTimeZone, useUnits } from '@/hooks/useClient';
import * as describe from '@/text/describe';
import * as format from '@/text/format';
import { size } from '@/theme/tokens';
import { WeightPlot } from '../chart/WeightPlot';
import { AppText } from '../ui/AppText';
import { Hero } from '../ui/Figures';
import { Column } from '../ui/Layout';
import { counted, span } from './wording';

/** More would not show at a phone's width. */
const MOST_PLOTTED = 1000;

function withAdded(file: PetFile, { petId, weights }: PetImport): PetFile {
  const added = sampleOf(weights, MOST_PLOTTED).map((weight, index): WeightEntry => {
    const unsaved = { id: String(index), userId: null, editedAt: weight.at, importId: null };
    return { ...weight, ...unsaved, kind: 'weight', petId };
  });
  const all = [...sampleOf(file.weights, MOST_PLOTTED), ...added];
  return { ...file, plans: [], weights: all.sort((a, b) => (a.at < b.at ? -1 : 1)) };
}

interface Props {
  file: PetFile;
  added: PetImport;
  /** A screen has one hero figure at most. */
  isOnlyPet: boolean;
}

export function PetPreview({ file, added, isOnlyPet }: Props) {
  const { t } = useTranslation();
  const [units, timeZone] = [useUnits(), useTimeZone()];
  const plotted = useMemo(() => withAdded(file, added), [file, added]);
  const [{ name }, { weights, readings }] = [file.pet, added];
  const [first, last, latest] = [weights[0], weights.at(-1), file.weights.at(-1)];
  if (!first || !last) return null;

  const [from, to] = [format.weight(first.kg, units), format.weight(last.kg, units)];
  const change = first === last ? to : t('importing.span', { from, to });
  const notes = [
    readings > weights.length && t('importing.merged', { readings: format.number(readings) }),
    latest && t('importing.withOwn', { name }),
    last.at > (latest?.at ?? '') &&
      t('importing.becomesNewest', { name, weight: format.weight(last.kg, units) }),
  ];
  return (
    <Column gap="md">
      <Column>
        <AppText kind="label" role="heading" aria-level={2}>
          {t('importing.forPet', { name })}
        </AppText>
        {isOnlyPet ? (
          <Hero
            figure={format.number(weights.length)}
            unit={t('importing.weights', { count: weights.length })}
          />
        ) : (
          <AppText kind="figureLarge">{t('importing.count', counted(weights.length))}</AppText>
        )}
        <AppText>{describe.joined(span(first.at, last.at, timeZone), change)}</AppText>
      </Column>
      {plotted.weights.length > 1 && <WeightPlot file={plotted} first={0} height={size.chart} />}
      <AppText kind="caption">{notes.filter(Boolean).join(' ')}</AppText>
    </Column>
  );
}
