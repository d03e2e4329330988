// Cuts a label's text into figures, units and the little words between them.
import { servingUnit } from '../model/food';
import { tidyText } from './number';
import { isMass, unitNamed, type UnitWord } from './unitWords';

/**
 * One letter each, so that a run of tokens can be matched as a string: a bare `n`umber, `E` for
 * kcal and `J` for joules, a `m`ass or a bare unit of `M`ass, a `v`olume, a `s`erving or a `c`ount
 * of them, `p`er, a `,` between clauses, and `x` for any other word.
 */
type Sort = 'n' | 'E' | 'J' | 'm' | 'M' | 'v' | 's' | 'c' | 'p' | ',' | 'x';

export interface Token {
  sort: Sort;
  figure?: string;
  unit?: UnitWord;
}

const FIGURE = String.raw`(?:\d )?[1-7]/[2-8](?= ?[a-z])|(?:\d{1,2} (?=\d{3}(?!\d)))?\d+(?:[.,'’]\d+)*`;
const PIECES = new RegExp(String.raw`(${FIGURE})( ?%)?|[a-zß-ÿ]+|[/;,.|•]`, 'g');

const PER = /^(\/|per|pro|je|par|pour|por|in|a)$/;
/** Words that stand inside a statement and add nothing to it. */
const PADDING =
  /^(me|em|e|of|to|is|has|contains?|provides?|content|metaboli[sz]able|energy|calculated|as|fed|about|approx(imately)?|ca|one|each|standard|measuring|level|us|net|wt|weighs|weight)$/;

function tokenOf(word: string): Token {
  const unit = unitNamed(word);
  if (unit === 'kcal') return { sort: 'E', unit };
  if (unit === 'kJ' || unit === 'MJ') return { sort: 'J', unit };
  if (isMass(unit)) return { sort: 'M', unit };
  if (servingUnit.safeParse(unit).success) return { sort: 's', unit };
  if (/^(ml|floz)$/.test(word)) return { sort: 'v' };
  return { sort: PER.test(word) ? 'p' : /^[;,.|•]$/.test(word) ? ',' : 'x' };
}

const WITH_FIGURE: Partial<Record<Sort, Sort>> = { M: 'm', s: 'c', v: 'v' };

const plainly = (typed: string) =>
  tidyText(typed.replace(/[¹²³]/g, ''))
    .replace(/\b(nrc|fediaf|aafco)\W{1,2}20[012]\d\b/g, '')
    .replace(/(fl\.?|fluid)[ -]?(oz|ounces?)\b/g, 'floz')
    .replace(/(oz|lbs?|approx|\bca|\bwt)\./g, '$1 ')
    .replace(/(^|[ /(])\.(?=\d)/g, (_, before: string) => `${before}0.`)
    .replace(/\bhalf( of)?( an?\b)?/g, '1/2')
    .replace(/\bthird( of)?( an?\b)?/g, '1/3')
    .replace(/\bquarter( of)?( an?\b)?/g, '1/4')
    .replace(/\beach(?! [a-z\d])/g, 'per piece');

export function labelTokens(typed: string): Token[] {
  const tokens: Token[] = [];
  for (const [piece, figure, percent] of plainly(typed).matchAll(PIECES)) {
    if (PADDING.test(piece)) continue;
    const token: Token = figure && !percent ? { sort: 'n', figure } : tokenOf(piece);
    const last = tokens.at(-1);
    const joined = last?.sort === 'n' && WITH_FIGURE[token.sort];
    if (joined) Object.assign(last, token, { sort: joined });
    else if (token.sort !== 'p' || last?.sort !== 'p') tokens.push(token);
  }
  return tokens;
}
