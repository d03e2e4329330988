// Writes HTML in which every value is text, unless it was itself written here.
import escapeHtml from 'escape-html';

export interface Markup {
  readonly source: string;
}

export type Content = Markup | string | number | false | null | undefined | readonly Content[];

function sourceOf(content: Content): string {
  if (content === false || content === null || content === undefined) return '';
  if (typeof content !== 'object') return escapeHtml(String(content));
  return 'source' in content ? content.source : content.map(sourceOf).join('');
}

export const html = (parts: TemplateStringsArray, ...values: Content[]): Markup => ({
  source: parts.map((part, index) => part + sourceOf(values[index])).join(''),
});

/** Keeps the spaces and line breaks of what a person typed, and its direction to itself. */
export const asTyped = (text: string | null) => text && html`<bdi>${text}</bdi>`;

/** React's `{ strokeWidth: 2 }` as SVG's `stroke-width="2"`. */
export const attributes = (props: Record<string, string | number | undefined>): Markup => ({
  source: Object.entries(props)
    .map(([name, value]) => `${name.replace(/[A-Z]/g, '-$&').toLowerCase()}="${sourceOf(value)}"`)
    .join(' '),
});

/** Any text as a CSS string that can end neither itself nor its style element. */
export const cssString = (text: string) =>
  `"${text.replace(/["\\<\n\r\f]/g, (mark) => `\\${mark.charCodeAt(0).toString(16)} `)}"`;
