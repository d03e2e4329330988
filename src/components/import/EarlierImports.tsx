// The imports made before, each of which whoever made it, or the owner, can still undo.
import { useTranslation } from 'react-i18next';
import type { PastImport } from '@core/import/pastImports';
import type { Pets } from '@core/import/review/pets';
import { mayChangeEntry } from '@core/rules/access';
import { useLedger } from '@/hooks/useClient';
import { useToday } from '@/hooks/useClock';
import { useNames } from '@/hooks/useNames';
import * as describe from '@/text/describe';
import { ActionButton } from '../ui/Buttons';
import { confirm } from '../ui/Confirm';
import { Section } from '../ui/Layout';
import { ListRow, RowGroup } from '../ui/Rows';
import { usePastImports } from './usePastImports';
import { counted, span } from './wording';

export function EarlierImports({ pets }: { pets: Pets }) {
  const { t } = useTranslation();
  const [ledger, today, nameOf] = [useLedger((whole) => whole), useToday(), useNames()];
  const { past, undo } = usePastImports();
  const { timeZone } = ledger.household;
  if (past.length === 0) return null;

  const mayUndo = ({ sample, petIds }: PastImport) =>
    mayChangeEntry(ledger, sample) && !pets.closed.some(({ pet }) => petIds.includes(pet.id));

  async function askAndUndo(one: PastImport) {
    const question = {
      title: t('importing.undoTitle'),
      body: t('importing.undoBody', counted(one.count)),
      action: t('importing.undo'),
      isDestructive: true,
    };
    if (await confirm(question)) await undo(one);
  }

  return (
    <Section label={t('importing.earlier')}>
      <RowGroup>
        {past.map((one) => {
          const names = one.petIds.map((petId) => ledger.files[petId]?.pet.name).join(', ');
          const when = describe.moment(one.sample.editedAt, today, timeZone);
          const made = describe.joined(nameOf(one.sample.userId), when);
          return (
            <ListRow
              key={one.importId}
              title={describe.joined(t('importing.count', counted(one.count)), names)}
              detail={`${span(one.from, one.to, timeZone)}\n${made}`}
              trailing={
                mayUndo(one) && (
                  <ActionButton
                    look="outline"
                    label={t('common.undo')}
                    onPress={() => askAndUndo(one)}
                  />
                )
              }
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
