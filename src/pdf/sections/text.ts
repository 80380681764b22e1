import { html, type HtmlValue, type SafeHtml } from '../html';

const CHARACTERS_PER_LINE = 70;
const MAX_UNBROKEN_LINE_COUNT = 10;

/** Reports whether `text` is tall enough that moving all of it to the next page would leave a large gap. */
export function isLongText(text: string): boolean {
  const estimatedLineCount = text
    .split('\n')
    .reduce((lineCount, line) => lineCount + Math.max(1, Math.ceil(line.length / CHARACTERS_PER_LINE)), 0);
  return estimatedLineCount > MAX_UNBROKEN_LINE_COUNT;
}

/** Returns the class that prevents a page break inside an element, unless its `text` is long. */
export function getPageBreakClass(text: string): string {
  return isLongText(text) ? 'breakable' : 'unbreakable';
}

/** Keeps the line breaks and spaces of `text`. Renders nothing when it is empty. */
export function renderParagraph(text: string, className = ''): HtmlValue {
  return text !== '' && html`<p class="${className}"><span class="verbatim">${text}</span></p>`;
}

export function renderLabel(label: string): SafeHtml {
  return html`<h3 class="label">${label}</h3>`;
}

/** Renders nothing when `text` is empty. */
export function renderTextSection(label: string, text: string): HtmlValue {
  return (
    text !== '' &&
    html`<section class="text-section ${getPageBreakClass(text)}">
      ${renderLabel(label)}${renderParagraph(text, 'secondary')}
    </section>`
  );
}
