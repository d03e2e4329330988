// A row with a time of day. Under large text its controls drop below its title.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { size, space } from '@/theme/tokens';
import { MomentInput, type MomentProps } from '../fields/MomentInput';
import { AppText } from '../ui/AppText';
import { Column, Row } from '../ui/Layout';

interface Props {
  title: string;
  detail?: string | null;
  time: Pick<MomentProps, 'label' | 'value' | 'onChange'> | false;
  trailing?: ReactNode;
}

export function TimeRow({ title, detail, time, trailing }: Props) {
  return (
    <Column gap="xs" style={styles.row}>
      <Row wraps spread style={styles.line}>
        <AppText kind="rowTitle">{title}</AppText>
        <Row gap="lg">
          {time && (
            <Column>
              <MomentInput mode="time" {...time} />
            </Column>
          )}
          {trailing}
        </Row>
      </Row>
      {detail ? <AppText kind="caption">{detail}</AppText> : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: space.lg, paddingVertical: space.sm },
  line: { minHeight: size.touch, alignContent: 'center' },
});
