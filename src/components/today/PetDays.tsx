// Every pet's day, then the time rail. What is out of sight is drawn straight after what is in it.
import { useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import type { PetFile } from '@core/model/ledger';
import { useClientState } from '@/hooks/useClient';
import type { ShownDay } from '@/hooks/useShownDay';
import { usePetsWithPlace } from '@/hooks/useTier';
import { AppText } from '../ui/AppText';
import { Column } from '../ui/Layout';
import { DayRail } from './DayRail';
import { FedTwiceYesterday } from './FedTwiceYesterday';
import { PetDay } from './PetDay';

const IN_SIGHT = 3;
const NONE_YET: PetFile[] = [];

function MayBeBehind() {
  const { t } = useTranslation();
  const isCutOff = useClientState(
    ({ online, ledger }) => !online && ledger?.household.members.length !== 1,
  );
  return isCutOff && <AppText kind="proseStrong">{t('today.mayBeBehind')}</AppText>;
}

export function PetDays(shown: ShownDay) {
  const { day, today } = shown;
  const files = usePetsWithPlace();
  const deferred = useDeferredValue(files, NONE_YET);
  const drawn = files.flatMap((file, index) =>
    index < IN_SIGHT ? file : (deferred.find(({ pet }) => pet.id === file.pet.id) ?? []),
  );
  return (
    <>
      <Column gap="md">
        {day === today && <MayBeBehind />}
        {drawn.map((file) => (
          <PetDay key={file.pet.id} file={file} day={day} isCompact={files.length > 1} />
        ))}
        {day === today && <FedTwiceYesterday files={deferred} {...shown} />}
      </Column>
      <DayRail files={drawn} day={day} />
    </>
  );
}
