// What stands in for content that is empty or still loading.
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { space } from '@/theme/tokens';
import { AppText } from './AppText';
import { Column } from './Layout';

interface Props {
  picture: ReactNode;
  title: string;
  text: string;
}

export function Empty({ picture, title, text }: Props) {
  return (
    <Column centred gap="md" style={styles.middle}>
      {picture}
      <AppText kind="heading" centred>
        {title}
      </AppText>
      <AppText centred>{text}</AppText>
    </Column>
  );
}

export function Loading({ text }: { text: string }) {
  return (
    <Column centred gap="lg" style={styles.middle}>
      <ActivityIndicator aria-label={text} />
      <AppText centred>{text}</AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center', paddingVertical: space.lg },
});
