import { useTranslation } from 'react-i18next';
import { EmptyBowl } from '@/components/drawings/EmptyBowl';
import { ExportFooter } from '@/components/export/ExportFooter';
import { KindChoice } from '@/components/export/KindChoice';
import { LeftOut } from '@/components/export/LeftOut';
import { useExport } from '@/components/export/useExport';
import { Page } from '@/components/shell/Page';
import { AppText } from '@/components/ui/AppText';
import { Empty } from '@/components/ui/Placeholder';
import { useLedger } from '@/hooks/useClient';
import { links } from '@/links';

function Export({ hasPets }: { hasPets: boolean }) {
  const { t } = useTranslation();
  const exporter = useExport(hasPets ? 'weights' : 'household');
  return (
    <Page
      title={t('exporting.title')}
      back={links.settings}
      footer={<ExportFooter {...exporter} />}
    >
      <LeftOut />
      {hasPets ? (
        <>
          <AppText>{t('exporting.intro')}</AppText>
          <KindChoice {...exporter} />
        </>
      ) : (
        <Empty
          picture={<EmptyBowl width={120} />}
          title={t('exporting.noPets')}
          text={t('exporting.noPetsText')}
        />
      )}
    </Page>
  );
}

export function ExportScreen() {
  const hasPets = useLedger(({ files }) => Object.keys(files).length > 0);
  return <Export key={String(hasPets)} hasPets={hasPets} />;
}
