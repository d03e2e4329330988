// What stands in for anything that threw while it was being drawn.
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { PetPair } from '../drawings/PetPair';
import { Empty } from '../ui/Placeholder';
import { Page } from './Page';

type Props = Pick<ComponentProps<typeof Page>, 'kind' | 'footer'> & { text: string };

export function CrashPage({ text, ...page }: Props) {
  const { t } = useTranslation();
  return (
    <Page {...page}>
      <Empty picture={<PetPair width={160} />} title={t('crash.title')} text={text} />
    </Page>
  );
}
