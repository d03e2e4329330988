// Offers the web app's newer version. It sits on the tab bar, where no form is open to be lost.
import { useTranslation } from 'react-i18next';
import { useWebApp } from '@/services/webApp';
import { space } from '@/theme/tokens';
import { themedStyles } from '@/theme/usePalette';
import { AppText } from '../ui/AppText';
import { ActionButton } from '../ui/Buttons';
import { Column, Row } from '../ui/Layout';

export function UpdateNotice() {
  const { t } = useTranslation();
  const styles = useStyles();
  const update = useWebApp((webApp) => webApp.update);
  if (!update) return null;
  return (
    <Row role="status" style={styles.strip}>
      <Column fills>
        <AppText>{t('webApp.isNewer')}</AppText>
      </Column>
      <ActionButton look="quiet" label={t('webApp.update')} onPress={update} />
    </Row>
  );
}

const useStyles = themedStyles((palette) => ({
  strip: { paddingLeft: space.xl, paddingRight: space.md, backgroundColor: palette.raised },
}));
