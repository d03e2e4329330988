// A page for an address that leads nowhere this person can go, with the way home.
import { useTranslation } from 'react-i18next';
import { goToTab, links } from '@/links';
import type { en } from '@/text/en';
import { EmptyBowl } from '../drawings/EmptyBowl';
import { ActionButton, type Action } from '../ui/Buttons';
import { Empty } from '../ui/Placeholder';
import { Page } from './Page';

type Why = Exclude<keyof (typeof en)['deadEnd'], 'home'>;

export function DeadEnd({ why, wayOn }: { why: Why; wayOn?: Action }) {
  const { t } = useTranslation();
  const home = { label: t('deadEnd.home'), onPress: () => goToTab(links.pets) };
  return (
    <Page footer={<ActionButton {...(wayOn ?? home)} />}>
      <Empty
        picture={<EmptyBowl width={120} />}
        title={t(`deadEnd.${why}.title`)}
        text={t(`deadEnd.${why}.text`)}
      />
    </Page>
  );
}
