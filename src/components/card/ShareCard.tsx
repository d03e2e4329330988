// The card as it will be sent, and the button that sends it.
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, type View } from 'react-native';
import { useAttemptWithFailure } from '@/hooks/useAttempt';
import { useClientState } from '@/hooks/useClient';
import { useTierAllows } from '@/hooks/useTier';
import { capture } from '@/services/capture';
import { useServices } from '@/services/services';
import { shareFile } from '@/services/shareFile';
import { offerPro } from '../pro/offerPro';
import { Page } from '../shell/Page';
import { ActionButton } from '../ui/Buttons';
import { Column } from '../ui/Layout';
import { Notice } from '../ui/Notice';
import { CardPreview } from './CardPreview';
import { CardStage } from './CardStage';
import type { CardContent } from './content';
import { PICTURE_PIXELS } from './measures';

export function ShareCard({ content, back }: { content: CardContent; back: string }) {
  const { t } = useTranslation();
  const stage = useRef<View>(null);
  const isClean = useTierAllows('cleanCards');
  const isOnline = useClientState(({ online }) => online);
  const { reportError } = useServices();
  const { run, isBusy, failure } = useAttemptWithFailure((error) => {
    reportError?.(error);
    return t(isOnline ? 'card.failed' : 'card.failedOffline');
  });

  async function share() {
    if (!stage.current) return;
    await shareFile(await capture(stage.current, PICTURE_PIXELS), content.fileName, 'png');
  }

  return (
    <>
      <CardStage ref={stage} content={content} isClean={isClean} />
      <Page
        title={t('card.title')}
        back={back}
        footer={
          <>
            {failure && <Notice isAlert text={failure} />}
            <ActionButton
              icon="share"
              label={t('card.share')}
              isBusy={isBusy}
              onPress={() => run(share)}
            />
          </>
        }
      >
        <Column gap="sm" style={styles.middle}>
          <CardPreview content={content} isClean={isClean} />
          {!isClean && (
            <ActionButton
              look="quiet"
              label={t('card.removeWatermark')}
              onPress={() => offerPro('cleanCards')}
            />
          )}
        </Column>
      </Page>
    </>
  );
}

const styles = StyleSheet.create({ middle: { flexGrow: 1, justifyContent: 'center' } });
