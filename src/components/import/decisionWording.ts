// How each of an import's decisions is asked, and what its answers are called.
import { dayMsOf, partsOf, readDate, type DateOrder } from '@core/import/cells/date';
import { kgOf, readWeightCell } from '@core/import/cells/weight';
import type { Decision } from '@core/import/review/decisions';
import type { Table } from '@core/import/table/readTable';
import type { Ledger } from '@core/model/ledger';
import * as format from '@/text/format';
import { t } from '@/text/i18n';
import { quoted } from './wording';

interface Option {
  value: string | number;
  title: string;
  detail?: string | null;
}

function phrase(kind: 'ask' | 'topic', { topic, about, example }: Decision) {
  const told = { name: quoted(about?.name), example: quoted(example) };
  if ((topic === 'pet' || topic === 'unit') && about?.name) {
    return t(`importing.${kind}.${topic}Named`, told);
  }
  return t(`importing.${kind}.${topic === 'pet' && example ? 'petUnnamed' : topic}`, told);
}

export const questionOf = (decision: Decision) => phrase('ask', decision);
export const topicOf = (decision: Decision) => phrase('topic', decision);

function dayIn(cell: string, order: DateOrder) {
  const date = readDate(cell);
  const parts = date && partsOf(date, order);
  const dayMs = parts && dayMsOf(parts);
  if (!parts || !dayMs) return null;
  return (parts.year ? format.date : format.dayAndMonth)(new Date(dayMs).toISOString());
}

export function optionsOf(decision: Decision, { columns }: Table, ledger: Ledger): Option[] {
  const { example = '' } = decision;
  const column = (value: number | 'eachPet' | 'none'): Option => {
    if (typeof value === 'string') return { value, title: t(`importing.option.${value}`) };
    const [heading, first] = [quoted(columns[value]?.heading), quoted(columns[value]?.example)];
    const title = heading || t('importing.option.column', { number: value + 1 });
    return { value, title, detail: t('importing.suchAs', { example: first }) };
  };

  switch (decision.topic) {
    case 'dateColumn':
    case 'weightColumn':
    case 'nameColumn':
      return decision.options.map(column);
    case 'pet':
      return decision.options.map((value) => ({
        value,
        title: ledger.files[value]?.pet.name ?? t('importing.option.noPet'),
      }));
    case 'year':
      return decision.options.map((value) => ({ value, title: String(value) }));
    case 'dateOrder':
      return decision.options.map((value) => ({
        value,
        title: t(`importing.option.${value}`),
        detail: dayIn(example, value),
      }));
    case 'unit':
      return decision.options.map((value) => {
        const weight = readWeightCell(example);
        const kg = weight && kgOf(weight, value);
        const detail = kg ? format.weight(kg, ledger.user.units) : null;
        return { value, title: t(`importing.option.${value}`), detail };
      });
    case 'nextColumn':
    case 'rowOrder':
    case 'farOff':
      return decision.options.map((value) => ({ value, title: t(`importing.option.${value}`) }));
  }
}
