// How an import ended, counted from what the household now has, with Undo.
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { weightCount } from '@core/import/rounds';
import { useClientState } from '@/hooks/useClient';
import { goToTab, links } from '@/links';
import { Scale } from '../drawings/Scale';
import { Page } from '../shell/Page';
import { UnsentNotice } from '../sync/UnsentNotice';
import { ActionButton } from '../ui/Buttons';
import { Notice } from '../ui/Notice';
import { Empty } from '../ui/Placeholder';
import { usePastImports } from './usePastImports';
import type { Saving } from './useSaving';
import { counted, outOf } from './wording';

interface Props {
  saving: Saving;
  failure: string | null;
  parent: string;
  onCarryOn: () => unknown;
  onUndone: () => void;
}

export function Imported({ saving, failure, parent, onCarryOn, onUndone }: Props) {
  const { t } = useTranslation();
  const { importId, imports } = saving;
  const { past, undo } = usePastImports();
  const isOnlyHere = useClientState(({ online, pending }) => !online && pending.length > 0);
  const count = past.find((one) => one.importId === importId)?.count ?? 0;
  const petIds = imports.map(({ petId }) => petId);
  const [petId, otherPetId] = petIds;

  const onward =
    petId && !otherPetId
      ? {
          label: t('importing.seeChart'),
          onPress: () => router.dismissTo(links.chart(petId, 'all')),
        }
      : { label: t('importing.seePets'), onPress: () => goToTab(links.pets) };
  const footer = (
    <>
      <ActionButton
        {...(failure ? { label: t('importing.carryOn'), onPress: onCarryOn } : onward)}
      />
      <ActionButton
        look="quiet"
        label={t('importing.undo')}
        onPress={async () => (await undo({ importId, petIds })) && onUndone()}
      />
    </>
  );
  return (
    <Page title={t('importing.title')} back={parent} footer={footer}>
      <Empty
        picture={<Scale width={160} />}
        title={
          failure
            ? t('importing.stopped', outOf(count, weightCount(imports)))
            : t('importing.done', counted(count))
        }
        text={failure ?? t('importing.doneText')}
      />
      {isOnlyHere && <Notice icon="offline" text={t('importing.doneOffline')} />}
      <UnsentNotice />
    </Page>
  );
}
