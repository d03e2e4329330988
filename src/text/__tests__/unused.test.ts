// knip cannot see a text that no screen shows, since texts are asked for by name.
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { en } from '../en';

const source = ['app', 'src']
  .flatMap((folder) => readdirSync(folder, { recursive: true }).map((name) => join(folder, name)))
  .filter((path) => /\.tsx?$/.test(path) && !/__tests__|text.en\b/.test(path))
  .map((path) => readFileSync(path, 'utf8'))
  .join('\n');

const keysOf = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([name, text]) =>
    typeof text === 'string'
      ? prefix + name.replace(/_(zero|one|other)$/, '')
      : keysOf(text, `${prefix}${name}.`),
  );

/** In a template such as `plan.meal.${name}`, each gap stands for one part of a key. */
const templates = [...source.matchAll(/`(\w+\.(?:[\w.]|\$\{[^`}]+\})+)`/g)].map(
  ([, template]) => new RegExp(`^${template.replace(/\$\{[^}]+\}/g, '[^.]+')}$`),
);

const isUsed = (key) => source.includes(`'${key}'`) || templates.some((each) => each.test(key));

test('every text is used', () => {
  expect(isUsed('plan.neverShown')).toBe(false);
  expect(keysOf(en).filter((key) => !isUsed(key))).toEqual([]);
});
