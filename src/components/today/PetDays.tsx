// Every pet's day, then the time rail. What is out of sight is drawn straight after what is in it.
import { useDeferredValue } from 'react';
import type { Day } from '@core/model/fields';
import type { PetFile } from '@core/model/ledger';
import { usePetsWithPlace } from '@/hooks/useTier';
import { Column } from '../ui/Layout';
import { DayRail } from './DayRail';
import { PetDay } from './PetDay';

const IN_SIGHT = 3;
const NONE_YET: PetFile[] = [];

export function PetDays({ day }: { day: Day }) {
  const files = usePetsWithPlace();
  const deferred = useDeferredValue(files, NONE_YET);
  const drawn = files.flatMap((file, index) =>
    index < IN_SIGHT ? file : (deferred.find(({ pet }) => pet.id === file.pet.id) ?? []),
  );
  return (
    <>
      <Column gap="md">
        {drawn.map((file) => (
          <PetDay key={file.pet.id} file={file} day={day} isCompact={files.length > 1} />
        ))}
      </Column>
      <DayRail files={drawn} day={day} />
    </>
  );
}
