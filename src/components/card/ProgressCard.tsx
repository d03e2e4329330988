// The share card, at any size: the news above a ledge that the pet looks over, the figures below.
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Size } from '@/services/capture';
import { corner, dataTones } from '@/theme/tokens';
import { PEEKING, peeking } from '../drawings/art/peeking';
import { Drawing } from '../drawings/Drawing';
import { CardCurve } from './CardCurve';
import { CardText, sizeToFit } from './CardText';
import type { CardContent } from './content';
import { CARD, CardScale, scaledStyles } from './measures';
import { Watermark } from './Watermark';

export interface CardProps {
  content: CardContent;
  isClean: boolean;
}

/** What the pet and the unit leave for the main figure. */
const HERO_WIDTH = 165;

/** A name that would be small on one line takes two. */
function nameSize(name: string) {
  const onOneLine = sizeToFit(name, CARD.width - 2 * CARD.edge);
  return onOneLine >= 24 ? Math.min(44, onOneLine) : Math.min(24, onOneLine * 1.8);
}

function News({ content }: Pick<CardProps, 'content'>) {
  const styles = useStyles();
  const { eyebrow, name, milestone, hero, line } = content;
  const [figure = '', unit] = hero.split(/(?=\s\S+$)/);
  const heroSize = Math.min(56, sizeToFit(figure, HERO_WIDTH));
  return (
    <View style={styles.news}>
      <View style={styles.heading}>
        <CardText kind="tag" size={10}>
          {eyebrow}
        </CardText>
        <CardText kind="brand" size={nameSize(name)} style={styles.name}>
          {name}
        </CardText>
      </View>
      <View>
        {milestone && (
          <View style={styles.milestone}>
            <CardText kind="tag" size={10} tone="page">
              {milestone}
            </CardText>
          </View>
        )}
        <View accessible style={styles.hero}>
          <CardText kind="hero" size={heroSize} tone={dataTones.weight}>
            {figure}
          </CardText>
          <CardText kind="heading" size={heroSize * 0.42} tone={dataTones.weight}>
            {unit}
          </CardText>
        </View>
        <CardText kind="prose">{line}</CardText>
      </View>
    </View>
  );
}

interface FigureProps {
  which: 'start' | 'change' | 'now';
  figure: string;
  size: number;
  date?: string;
}

function Figure({ which, figure, size, date }: FigureProps) {
  const { t } = useTranslation();
  return (
    <View accessible style={useStyles()[which]}>
      <CardText kind="tag" size={10}>
        {t(`card.${which}`)}
      </CardText>
      <CardText kind="rowTitle" size={size} tone={which === 'change' ? 'inkQuiet' : 'ink'}>
        {figure}
      </CardText>
      {date && (
        <CardText kind="caption" size={11}>
          {date}
        </CardText>
      )}
    </View>
  );
}

function Face({ content, isClean }: CardProps) {
  const styles = useStyles();
  const { species, mood, curve, start, change, now } = content;
  const size = change ? 19 : 22;
  return (
    <View style={styles.face}>
      <News content={content} />
      <View style={styles.below}>
        {curve && <CardCurve curve={curve} />}
        <View style={styles.figures}>
          <Figure which="start" size={size} {...start} />
          {change && <Figure which="change" size={size} {...change} />}
          <Figure which="now" size={size} {...now} />
        </View>
      </View>
      <View style={styles.pet}>
        <Drawing artwork={peeking(species, mood)} width={PEEKING.width * use(CardScale)} />
      </View>
      {!isClean && <Watermark />}
    </View>
  );
}

export function ProgressCard({ size, ...card }: CardProps & { size: Size }) {
  return (
    <CardScale value={size.width / CARD.width}>
      <View style={size}>
        <Face {...card} />
      </View>
    </CardScale>
  );
}

const useStyles = scaledStyles((unit, palette) => ({
  face: { flex: 1, overflow: 'hidden', backgroundColor: palette.page },
  news: {
    height: CARD.ledge * unit,
    justifyContent: 'space-between',
    padding: CARD.edge * unit,
    paddingBottom: 14 * unit,
  },
  heading: { gap: 4 * unit },
  // In a browser, spaced letters are drawn one by one, which would break up a joined script.
  name: { letterSpacing: 0, textAlign: 'left' },
  milestone: {
    alignSelf: 'flex-start',
    marginBottom: 2 * unit,
    paddingVertical: 4 * unit,
    paddingHorizontal: 8 * unit,
    borderRadius: corner.small * unit,
    backgroundColor: palette[dataTones.milestone],
  },
  hero: { flexDirection: 'row', alignItems: 'baseline' },
  pet: { position: 'absolute', top: (CARD.ledge - PEEKING.ledge) * unit, right: 14 * unit },
  below: {
    flex: 1,
    justifyContent: 'space-between',
    borderTopWidth: unit,
    borderTopColor: palette.outline,
    backgroundColor: palette.card,
  },
  figures: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: CARD.edge * unit,
    paddingBottom: 18 * unit,
  },
  start: { alignItems: 'flex-start' },
  change: { alignItems: 'center' },
  now: { alignItems: 'flex-end' },
}));
