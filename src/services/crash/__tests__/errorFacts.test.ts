import fc from 'fast-check';
import { expect, it } from 'vitest';
import { refusal } from '@core/api/errors';
import { StorageFailure } from '@/data/types';
import { errorFacts } from '../errorFacts';

const WEB_BUNDLE = 'https://tuckwell.test/_expo/static/js/web/index-0a1b.js';
const withFrames = (error, ...frames) =>
  Object.assign(error, { stack: [`${error.name}: ${error.message}`, ...frames].join('\n') });

it.each([
  ['Chromium', `    at feed (${WEB_BUNDLE}:12:345)`],
  ['Firefox and Safari', `feed@${WEB_BUNDLE}:12:345`],
  ['Android', '    at ?anon_0_ (address at index.android.bundle:1:2345)'],
  ['iOS', '    at feed (address at /var/Bundle/1F/Tuckwell.app/main.jsbundle:1:2345)'],
  ['Metro', '    at feed (http://localhost:8081/index.ts.bundle//&platform=ios&dev=true:12:345)'],
])('keeps a frame from %s, and none that is named after the page', (_, frame) => {
  const pageFrames = [
    '    at https://tuckwell.test/sign-in?token=secret:1:2',
    'global code@https://tuckwell.test/join?code=ABCD2345:1:2',
  ];
  const error = withFrames(new TypeError('Tofu'), frame, ...pageFrames);
  expect(errorFacts(error)).toEqual([{ type: 'TypeError', stack: frame }]);
});

it('tells the same of an error whatever its message says', () => {
  const frame = `    at feed (${WEB_BUNDLE}:12:345)`;
  const line = fc.oneof(
    fc.string({ unit: 'grapheme' }),
    fc.constantFrom('Error', 'feed', `    at Tofu (${WEB_BUNDLE}:1:1)`),
  );
  const isWithheld = fc.property(fc.array(line), (lines) => {
    const error = withFrames(new Error(lines.join('\n')), frame);
    expect(errorFacts(error)).toEqual([{ type: 'Error', stack: frame }]);
  });
  fc.assert(isWithheld, { seed: 1 });
});

it.each([
  ['Tofu', 'Thrown string'],
  [{ name: 'Tofu', stack: 'Tofu' }, 'Thrown object'],
  [undefined, 'Thrown undefined'],
  [Object.assign(new Error(), { name: 'Tofu', code: 'ABCD2345', note: 'Sick' }), 'Error'],
])('tells only the type of %j', (thrown, type) => {
  expect(errorFacts(thrown)).toEqual([{ type, stack: '' }]);
});

it.each([
  [refusal('pet_limit', 'No room for Tofu'), 'pet_limit'],
  [Object.assign(new Error('Tofu'), { code: 'ERR_KEY_CHAIN' }), 'ERR_KEY_CHAIN'],
  [new Error('Minified React error #31; visit ?args[]=Tofu'), 'Minified React error #31'],
])('keeps the code of %s', (error, code) => {
  expect(errorFacts(error)[0].code).toBe(code);
});

it('follows causes, but not round and round', () => {
  const cause = new DOMException('Setting "Tofu" exceeded the quota', 'QuotaExceededError');
  const types = errorFacts(new StorageFailure({ cause })).map(({ type }) => type);
  expect(types).toEqual(['StorageFailure', 'QuotaExceededError']);
  const circular = new Error();
  circular.cause = circular;
  expect(errorFacts(circular)).toHaveLength(4);
});
