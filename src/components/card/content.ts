// A story put into the card's words and shapes. It is plain data, so equal content is an equal card.
import { curveOf } from '@core/card/curve';
import { isAchievement, type Story } from '@core/card/story';
import { dayOf, daysBetween, wholeMonthsBetween } from '@core/days';
import type { Day } from '@core/model/fields';
import type { WeightUnit } from '@core/model/household';
import type { Pet } from '@core/model/pet';
import { shownChange } from '@core/units';
import { differsBy } from '@core/weights/checks';
import * as describe from '@/text/describe';
import * as format from '@/text/format';
import { t } from '@/text/i18n';
import type { Mood } from '../drawings/art/peeking';
import { CURVE } from './measures';

function spanOf(from: Day, to: Day) {
  const [days, months] = [daysBetween(from, to), wholeMonthsBetween(from, to)];
  if (months >= 24) return t('units.years', { count: Math.floor(months / 12) });
  if (months >= 6) return t('units.months', { count: months });
  if (days >= 14) return t('card.span.weeks', { count: Math.floor(days / 7) });
  return days > 0 ? t('card.span.days', { count: days }) : t('card.span.first');
}

function lineOf({ kind, start, now, goalKg }: Story, unit: WeightUnit) {
  if (kind !== 'finished')
    return t(`card.line.${kind}`, { goal: goalKg && format.roughWeight(goalKg, unit) });
  const percent = format.percent(Math.round(differsBy(now.kg, start.kg) * 100));
  return t(now.kg < start.kg ? 'card.line.lost' : 'card.line.gained', { percent });
}

export function contentOf(pet: Pet, story: Story, unit: WeightUnit, timeZone: string) {
  const { start, now, milestone } = story;
  const [from, to] = [dayOf(start.at, timeZone), dayOf(now.at, timeZone)];
  const weight = format.weight(now.kg, unit);
  const change = start === now ? format.number(null) : format.weightChange(start.kg, now.kg, unit);
  const isProud = isAchievement(story) && shownChange(start.kg, now.kg, unit) !== 0;
  const isPleased = isProud || story.kind === 'steady';
  const mood: Mood = milestone ? 'celebrating' : isPleased ? 'pleased' : 'calm';
  return {
    fileName: t('card.fileName', { name: pet.name, day: to }),
    eyebrow: describe.joined(t('common.appName'), spanOf(from, to)),
    name: pet.name,
    species: pet.species,
    mood,
    milestone: milestone && t(`milestones.name.${milestone}`),
    hero: isProud ? change : weight,
    line: lineOf(story, unit),
    curve: curveOf(story, CURVE.plot),
    start: { figure: format.weight(start.kg, unit), date: format.date(from) },
    change: isProud ? null : { figure: change },
    now: { figure: weight, date: format.date(to) },
  };
}

export type CardContent = ReturnType<typeof contentOf>;
