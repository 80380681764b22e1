import { html } from './html';

it('escapes text for elements and attributes', () => {
  expect(html`${`<b a="1" c='2'>&`}`.markup).toBe('&#60;b a=&#34;1&#34; c=&#39;2&#39;&#62;&#38;');
});

it('escapes a nested template once', () => {
  expect(html`<p>${html`<b>${'&'}</b>`}</p>`.markup).toBe('<p><b>&#38;</b></p>');
});

it('escapes each element of an array', () => {
  expect(html`${['<', html`<br />`, ['>']]}`.markup).toBe('&#60;<br />&#62;');
});

it('renders 0, and omits null and false', () => {
  expect(html`${null}${0}${false}`.markup).toBe('0');
});
