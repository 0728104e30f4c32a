/** Markup that is already escaped. */
export class Html {
  constructor(readonly markup: string) {}
}

type HtmlValue = string | number | Html | Html[];

function toMarkup(value: HtmlValue): string {
  if (value instanceof Html) return value.markup;
  if (Array.isArray(value)) return value.map(toMarkup).join('');
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/**
 * A template tag that escapes every interpolated string. It is not named `html`, because Prettier
 * would then reformat the templates and add white space to text that preserves it.
 */
export function markup(parts: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Html(parts.map((part, index) => part + toMarkup(values[index] ?? '')).join(''));
}
