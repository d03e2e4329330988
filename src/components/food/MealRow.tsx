// One meal of the plan, with each of its foods by name.
import { StyleSheet } from 'react-native';
import type { Helping } from '@core/feeding/guide';
import * as format from '@/text/format';
import { dataTones, space } from '@/theme/tokens';
import { AppText } from '../ui/AppText';
import { Dot } from '../ui/Figures';
import { Column, Row } from '../ui/Layout';

export function MealRow({ title, helpings }: { title: string; helpings: Helping[] }) {
  return (
    <Column gap="xs" style={styles.meal} testID="meal">
      <Row gap="md">
        <Dot tone={dataTones.meal} />
        <AppText kind="rowTitle">{title}</AppText>
      </Row>
      {helpings.map(({ food, portion }) => (
        <Row key={food.id} gap="md" align="baseline" style={styles.helping}>
          <Column fills>
            <AppText>{food.name}</AppText>
          </Column>
          <AppText kind="rowTitle">{format.portion(portion)}</AppText>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  meal: { paddingHorizontal: space.lg, paddingVertical: space.md },
  helping: { paddingLeft: space.sm + space.md },
});
