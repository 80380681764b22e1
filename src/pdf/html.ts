/** Markup that `html` inserts without escaping. Never construct it from user text. */
export class SafeHtml {
  readonly markup: string;

  constructor(markup: string) {
    this.markup = markup;
  }
}

/** `null` and `false` render as nothing, so a condition can be written inline. */
export type HtmlValue = SafeHtml | string | number | null | false | HtmlValue[];

function renderValue(value: HtmlValue): string {
  if (value instanceof SafeHtml) {
    return value.markup;
  }
  if (Array.isArray(value)) {
    return value.map(renderValue).join('');
  }
  if (value === null || value === false) {
    return '';
  }
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A tagged template that escapes every interpolated value except SafeHtml. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): SafeHtml {
  return new SafeHtml(
    literals.map((literal, index) => literal + renderValue(values[index] ?? null)).join(''),
  );
}
