// Two fields side by side, or one above the other where large text needs the room.
import { Children, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { textLength } from '@/theme/textSize';
import { Column, Row } from '../ui/Layout';

export function FieldPair({ children }: { children: ReactNode }) {
  return (
    <Row gap="lg" align="flex-start" wraps>
      {Children.map(children, (field) => (
        <Column style={styles.half}>{field}</Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexBasis: textLength(120) } });
