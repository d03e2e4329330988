// The rows on a pet's page: where to go from it, and what its owner can do to it.
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isPaused, planOn } from '@core/coaching/planHistory';
import { dayOf } from '@core/days';
import { petRef } from '@core/model/ledger';
import { useSubmit } from '@/hooks/useSubmit';
import { useTimeZone } from '@/hooks/useClient';
import { useToday } from '@/hooks/useClock';
import { useMayLog, useMayManage, useTierAllows } from '@/hooks/useTier';
import { goToTab, links } from '@/links';
import * as describe from '@/text/describe';
import * as format from '@/text/format';
import { NotEatingSheet } from '../alerts/NotEatingSheet';
import { HealthRow } from '../health/HealthRow';
import { ImportRow } from '../import/ImportRow';
import type { PetProps } from '../shell/withPet';
import { confirm } from '../ui/Confirm';
import { ListRow, RowGroup } from '../ui/Rows';
import { showToast } from '../ui/Toast';

export function PetRows({ file }: PetProps) {
  const { t } = useTranslation();
  const { pet, assessments, foods } = file;
  const [today, timeZone] = [useToday(), useTimeZone()];
  const plan = planOn(file, today, timeZone);
  const latest = assessments.at(-1);
  const opens = (link: (id: string) => string) => () => router.push(link(pet.id));
  return (
    <RowGroup>
      <ListRow
        icon="goal"
        title={t('plan.row')}
        detail={
          isPaused(file)
            ? t('hold.isPaused')
            : plan && t('plan.aDay', { amount: format.kcal(plan.dailyKcal) })
        }
        onPress={opens(links.plan)}
      />
      <ListRow
        icon="bodyCheck"
        title={t('assessment.title')}
        detail={
          latest
            ? describe.joined(
                describe.score(latest.score),
                describe.day(dayOf(latest.createdAt, timeZone), today),
              )
            : t('assessment.none')
        }
        onPress={opens(links.scores)}
      />
      <ListRow
        icon="food"
        title={t('food.title')}
        detail={t('food.saved', { count: foods.length })}
        onPress={opens(links.foods)}
      />
      <ListRow icon="chart" title={t('chart.row')} onPress={opens(links.chart)} />
      <ListRow icon="history" title={t('history.title')} onPress={opens(links.history)} />
    </RowGroup>
  );
}

export function HealthRows({ file: { pet } }: PetProps) {
  const { t } = useTranslation();
  const [isAsking, setAsking] = useState(false);
  return (
    <>
      <RowGroup>
        <HealthRow pet={pet} />
        {!pet.archived && pet.species === 'cat' && (
          <ListRow
            icon="meal"
            title={t('alerts.isItEating')}
            detail={t('alerts.notEatingHint')}
            onPress={() => setAsking(true)}
          />
        )}
      </RowGroup>
      {isAsking && <NotEatingSheet pet={pet} onClose={() => setAsking(false)} />}
    </>
  );
}

export function SharingRows({ file: { pet } }: PetProps) {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        icon="share"
        title={t('card.title')}
        onPress={() => router.push(links.card(pet.id))}
      />
      <ListRow
        icon="report"
        title={t('report.title')}
        value={useTierAllows('reports') ? null : t('pro.tier.pro')}
        onPress={() => router.push(links.report(pet.id))}
      />
      {useMayLog(pet) && <ImportRow pet={pet} />}
    </RowGroup>
  );
}

export function ManagePetRows({ file: { pet } }: PetProps) {
  const { t } = useTranslation();
  const submit = useSubmit();

  async function archive() {
    if (!(await submit({ type: 'savePet', pet: { ...pet, archived: true } }))) return;
    showToast(t('pets.wasArchived', pet), () => submit({ type: 'savePet', pet }));
    goToTab(links.pets);
  }

  async function remove() {
    const question = {
      title: t('pets.deleteTitle', pet),
      body: t('pets.deleteBody'),
      action: t('common.delete'),
    };
    if (!(await confirm({ ...question, isDestructive: true }))) return;
    goToTab(links.pets);
    if (await submit({ type: 'remove', ref: petRef(pet.id) }))
      showToast(t('common.wasDeleted', pet));
  }

  return (
    <RowGroup>
      {useMayManage(pet.id) && (
        <ListRow
          icon="edit"
          title={t('petForm.editTitle')}
          onPress={() => router.push(links.editPet(pet.id))}
        />
      )}
      {!pet.archived && (
        <ListRow
          icon="archive"
          title={t('pets.archive')}
          detail={t('pets.archiveHint')}
          trailing={null}
          onPress={archive}
        />
      )}
      <ListRow
        icon="remove"
        tone="alert"
        title={t('pets.delete')}
        trailing={null}
        onPress={remove}
      />
    </RowGroup>
  );
}
