// Says that a pet's totals hold writes that the rest of the household cannot see yet.
import { useTranslation } from 'react-i18next';
import { petIdOf } from '@core/rules/scope';
import { useClientState } from '@/hooks/useClient';
import { space } from '@/theme/tokens';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { useHasLasted } from './useHasLasted';

const PATIENCE_MS = 800;

function Tag() {
  const { t } = useTranslation();
  const isOnline = useClientState(({ online }) => online);
  const isSlow = useHasLasted(PATIENCE_MS);

  if (isOnline && !isSlow) return null;
  return (
    <Row gap="xs">
      <Icon name="offline" tone="inkSoft" points={space.lg} />
      <AppText kind="tag" tone="inkSoft">
        {t('sync.pending')}
      </AppText>
    </Row>
  );
}

export function PendingTag({ petId }: { petId: string }) {
  const isPending = useClientState(({ pending }) =>
    pending.some((write) => petIdOf(write) === petId),
  );
  return isPending && <Tag />;
}
