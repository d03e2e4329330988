// How far reading or saving has come.
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { dataTones } from '@/theme/tokens';
import { Page } from '../shell/Page';
import { AppText } from '../ui/AppText';
import { ActionButton } from '../ui/Buttons';
import { Bar, spokenAsProgress } from '../ui/Figures';
import { Column } from '../ui/Layout';

interface Props {
  title: string;
  share: number;
  detail?: string;
  onCancel?: () => void;
}

export function Underway({ title, share, detail, onCancel }: Props) {
  const { t } = useTranslation();
  const footer = onCancel && (
    <ActionButton look="outline" label={t('common.cancel')} onPress={onCancel} />
  );
  return (
    <Page footer={footer}>
      <Column gap="lg" {...spokenAsProgress(title, share)} style={styles.middle}>
        <AppText kind="heading" centred>
          {title}
        </AppText>
        <Bar parts={[{ tone: dataTones.weight, amount: share }]} whole={1} />
        <AppText kind="figure" tone="inkSoft" centred>
          {detail}
        </AppText>
      </Column>
    </Page>
  );
}

const styles = StyleSheet.create({ middle: { flexGrow: 1, justifyContent: 'center' } });
