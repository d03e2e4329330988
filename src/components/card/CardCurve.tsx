// The weight's line from start to now, over the goal. One weigh-in has a dotted way ahead instead.
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Curve } from '@core/card/curve';
import { dataTones } from '@/theme/tokens';
import { oval, patch, type Shape } from '../drawings/art/shapes';
import { Drawing } from '../drawings/Drawing';
import { CardText } from './CardText';
import { CARD, CardScale, CURVE, scaledStyles } from './measures';

const TONE = dataTones.weight;
const DASHES = 38;
const { left, right } = CURVE.plot;

/** A broken line across the plot, easing from one height to another. */
const dashes = (fromY: number, toY: number, length: number) =>
  Array.from({ length: DASHES + 1 }, (_, index) => {
    const share = index / DASHES;
    const y = fromY + ((toY - fromY) * (1 - Math.cos(share * Math.PI))) / 2;
    return `M${left + (right - left) * share - length / 2} ${y} h${length}`;
  }).join(' ');

function shapesOf({ start, end, path, goalY }: Curve): Shape[] {
  const goal: Shape[] =
    goalY === null ? [] : [{ d: dashes(goalY, goalY, 11), stroke: 'outline', weight: 0.35 }];
  const way: Shape[] = path
    ? [
        { d: `${path} V${CURVE.height} H${start.x} Z`, fill: TONE, opacity: 0.1 },
        { d: path, stroke: TONE },
        { d: oval(start.x, start.y, 11), fill: 'card', stroke: TONE, weight: 0.75 },
      ]
    : [{ d: dashes(start.y, goalY ?? start.y, 0.1), stroke: TONE, opacity: 0.5 }];
  return [
    ...goal,
    ...way,
    { ...patch(oval(end.x, end.y, 30), TONE), opacity: 0.25 },
    patch(oval(end.x, end.y, 15), TONE),
  ];
}

export function CardCurve({ curve }: { curve: Curve }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const width = CARD.width * use(CardScale);
  const { start, goalY } = curve;
  const points = (pixels: number) => (pixels * width) / CURVE.width;
  return (
    <View aria-hidden>
      <Drawing artwork={{ ...CURVE, lineWidth: 8, shapes: shapesOf(curve) }} width={width} />
      {goalY !== null && (
        <View
          style={[
            styles.goal,
            // On the side of the line that the curve does not start from.
            goalY > start.y ? { top: points(goalY) } : { bottom: points(CURVE.height - goalY) },
          ]}
        >
          <CardText kind="tag" size={8}>
            {t('card.goal')}
          </CardText>
        </View>
      )}
    </View>
  );
}

const useStyles = scaledStyles((unit) => ({
  goal: { position: 'absolute', left: 34 * unit, paddingVertical: 3 * unit },
}));
