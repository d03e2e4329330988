// Puts the web app on the home screen, or says how to.
import { useTranslation } from 'react-i18next';
import { useWebApp } from '@/services/webApp';
import { ListRow, RowGroup } from '../ui/Rows';

export function InstallRow() {
  const { t } = useTranslation();
  const install = useWebApp((webApp) => webApp.install);
  if (!install) return null;
  const isByHand = install === 'byHand';
  return (
    <RowGroup>
      <ListRow
        icon="download"
        title={t('webApp.install')}
        detail={t(isByHand ? 'webApp.installByHand' : 'webApp.installHint')}
        onPress={!isByHand && install}
      />
    </RowGroup>
  );
}
