// The words that head columns, in the languages of the commonest spreadsheets and scales.
import { tidyText } from '../../input/number';
import { isMass, unitNamed } from '../../input/unitWords';

export const withoutAccents = (text: string) =>
  text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');

/** `weightKg`, `Weight (kg)` and `WEIGHT_KG` are the same two words. */
export const wordsOf = (text: string) =>
  withoutAccents(tidyText(text.replace(/([a-z])([A-Z])/g, '$1 $2')))
    .split(/[ -$&-/:-@[-`{-~’–—]+/)
    .filter(Boolean);

const oneOf = (words: string) => new Set(wordsOf(words));

const VOCABULARY = {
  date: oneOf(`date day when timestamp datetime datum tag fecha data dato jour дата 日付 日期`),
  year: oneOf('year jahr annee ano anno jaar'),
  time: oneOf('time zeit uhrzeit heure hora ora tijd tid время'),
  weight:
    oneOf(`weight weights weigh weighed wt mass bodyweight gewicht korpergewicht poids peso vikt
    vekt vægt waga paino вес 体重`),
  pet: oneOf(`pet name who cat dog kitten puppy animal patient tier katze hund nom chat chien nombre
    mascota gato perro nome naam`),
  note: oneOf(`note notes comment comments remark remarks memo notiz notizen kommentar bemerkung
    commentaire remarque nota notas comentario opmerking`),
  event: oneOf('activity event type kind category metric measurement action'),
  /** Figures that are kept beside a pet's weight, and are not it. */
  otherMeasure: oneOf(`goal target ideal min max change diff difference delta loss lost gain gained
    trend food fed meal kibble wet dry treats portion kcal calories bcs score condition age id no #
    % percent fat bmi height length temp temperature duration dose count visits waste litter owner
    my me human person ziel zielgewicht differenz futter alter objectif objetivo`),
  otherDate: oneOf('birth birthday birthdate born dob next due goal target geburtsdatum'),
  summary: oneOf(`goal target ideal total sum average avg mean ziel zielgewicht summe mittelwert
    durchschnitt objectif moyenne`),
  filler: oneOf(`s in en of the body value reading amount current actual measured recorded daily
    weekly monthly wert`),
};

export type Meaning = keyof typeof VOCABULARY;

export const means = (word: string, ...meanings: Meaning[]) =>
  meanings.some((meaning) => VOCABULARY[meaning].has(word));

export const mentions = (words: string[], ...meanings: Meaning[]) =>
  words.some((word) => means(word, ...meanings));

/** Null unless the words name just one unit, or pounds with ounces. */
export function unitAmong(words: string[]) {
  const [unit = null, ...others] = new Set(words.map(unitNamed).filter(isMass));
  return others.every((other) => unit === 'lb' && other === 'oz') ? unit : null;
}

/** Whether text such as `Weight recorded` speaks of a pet's own weight. */
export function speaksOfWeight(text: string) {
  const words = wordsOf(text);
  return mentions(words, 'weight') && !mentions(words, 'otherMeasure');
}

export function namesIn(words: string[], names: string[]) {
  const isAmong = (own: string[]) => own.length > 0 && own.every((word) => words.includes(word));
  return names.filter((name) => isAmong(wordsOf(name)));
}

/** Whatever the case, accents and spacing. */
export const nameKey = (name: string) => wordsOf(name).join('') || name;
