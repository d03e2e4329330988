// Corrects the last meal to what was really eaten: as a whole, or food by food.
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { eatenShareOf, splitByShare } from '@core/feeding/leftovers';
import { lastSitting, type Sitting } from '@core/feeding/sittings';
import { servedKcal, type FeedEntry } from '@core/model/entry';
import { mayChangeEntry } from '@core/rules/access';
import { toSave } from '@core/rules/entries';
import { useSubmit } from '@/hooks/useSubmit';
import { useLedger, useTimeZone } from '@/hooks/useClient';
import { useNow, useToday } from '@/hooks/useClock';
import * as describe from '@/text/describe';
import { LastAte, NotEatingSheet } from '../alerts/NotEatingSheet';
import { EatenShare } from '../log/EatenShare';
import { TapShield } from '../shell/TapShield';
import type { PetProps } from '../shell/withPet';
import { AppText } from '../ui/AppText';
import { ActionButton } from '../ui/Buttons';
import { Column } from '../ui/Layout';
import { Sheet } from '../ui/Sheet';
import { showToast } from '../ui/Toast';

interface Props extends PetProps {
  sitting: Sitting;
  onClose: () => void;
}

function LeftSomeSheet({ file: { pet }, sitting, onClose }: Props) {
  const { t } = useTranslation();
  const submit = useSubmit();
  const [isAsking, setAsking] = useState(false);
  const [first] = sitting;
  const when = describe.moment(first.at, useToday(), useTimeZone());
  const isEven = sitting.every((feed) => eatenShareOf(feed) === eatenShareOf(first));
  const correct = (feeds: FeedEntry[], share: number) =>
    submit(...feeds.map((feed) => toSave({ ...feed, ...splitByShare(servedKcal(feed), share) })));

  async function correctAll(share: number) {
    onClose();
    const undo = () => submit(...sitting.map(toSave));
    if (await correct(sitting, share)) showToast(t('leftSome.corrected', pet), undo);
  }

  // In the same sheet, as iOS cannot open one while another closes.
  if (isAsking) {
    return (
      <Sheet title={t('alerts.notEating')} onClose={onClose}>
        <LastAte pet={pet} onClose={onClose} />
      </Sheet>
    );
  }
  return (
    <Sheet
      title={t('leftSome.title')}
      onClose={onClose}
      footer={sitting.length > 1 && <ActionButton label={t('leftSome.done')} onPress={onClose} />}
    >
      <TapShield>
        <Column gap="lg">
          <AppText>{t('leftSome.question', { name: pet.name, when })}</AppText>
          <EatenShare
            label={sitting.length > 1 ? t('leftSome.wholeMeal') : t('leftSome.eaten')}
            value={isEven ? eatenShareOf(first) : null}
            onChange={correctAll}
          />
          {sitting.length > 1 &&
            sitting.map((feed) => (
              <EatenShare
                key={feed.id}
                label={describe.entryTitle(feed)}
                value={eatenShareOf(feed)}
                onChange={(share) => correct([feed], share)}
              />
            ))}
          {pet.species === 'cat' && (
            <>
              <AppText kind="caption">{t('plan.catsMustEat', pet)}</AppText>
              <ActionButton
                look="outline"
                label={t('alerts.isItEating')}
                onPress={() => setAsking(true)}
              />
            </>
          )}
        </Column>
      </TapShield>
    </Sheet>
  );
}

export function LeftSomeButton({ file }: PetProps) {
  const { t } = useTranslation();
  const sitting = lastSitting(file, useNow());
  // By its meal, so that the sheet closes if a newer one arrives.
  const [openId, setOpenId] = useState<string | null>(null);
  const [isAsking, setAsking] = useState(false);
  const mayCorrect = useLedger((ledger) => sitting && mayChangeEntry(ledger, sitting[0]));
  return (
    <>
      {sitting && mayCorrect ? (
        <ActionButton
          look="quiet"
          icon="subtract"
          label={t('leftSome.title')}
          onPress={() => setOpenId(sitting[0].id)}
        />
      ) : (
        file.pet.species === 'cat' && (
          <ActionButton
            look="quiet"
            label={t('alerts.isItEating')}
            onPress={() => setAsking(true)}
          />
        )
      )}
      {sitting?.[0].id === openId && (
        <LeftSomeSheet file={file} sitting={sitting} onClose={() => setOpenId(null)} />
      )}
      {isAsking && <NotEatingSheet pet={file.pet} onClose={() => setAsking(false)} />}
    </>
  );
}
