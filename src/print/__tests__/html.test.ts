import { expect, test } from 'vitest';
import { attributes, cssString, html } from '../html';

test('values are text, however deep, and markup is not escaped twice', () => {
  const items = ['<b>Rex</b>', 0, null, false].map((item) => html`<i>${item}</i>`);
  expect(html`<p>${items}</p>`.source).toBe(
    '<p><i>&lt;b&gt;Rex&lt;/b&gt;</i><i>0</i><i></i><i></i></p>',
  );
});

test("attributes take SVG's names, and a value cannot leave its quotes", () => {
  expect(attributes({ strokeWidth: 2, d: '" onload="' }).source).toBe(
    'stroke-width="2" d="&quot; onload=&quot;"',
  );
});

test('a CSS string can end neither itself nor its element', () => {
  expect(cssString('Zoë 🐈"\\\n</style>')).toBe(String.raw`"Zoë 🐈\22 \5c \a \3c /style>"`);
});
