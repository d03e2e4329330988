// A page for an address that leads nowhere this person can go, with the way home.
import { useTranslation } from 'react-i18next';
import { goToTab, links } from '@/links';
import { EmptyBowl } from '../drawings/EmptyBowl';
import { ActionButton } from '../ui/Buttons';
import { Empty } from '../ui/Placeholder';
import { Page } from './Page';

export function DeadEnd({ why }: { why: 'page' | 'pet' | 'record' | 'ownerOnly' | 'notYours' }) {
  const { t } = useTranslation();
  return (
    <Page footer={<ActionButton label={t('deadEnd.home')} onPress={() => goToTab(links.pets)} />}>
      <Empty
        picture={<EmptyBowl width={120} />}
        title={t(`deadEnd.${why}.title`)}
        text={t(`deadEnd.${why}.text`)}
      />
    </Page>
  );
}
