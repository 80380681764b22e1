import { act, render, screen } from '@testing-library/react-native';

import { WebViewHtmlPreview } from './WebViewHtmlPreview';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const getWebView = () => screen.UNSAFE_getByType('WebView');

function renderPreview(isInteractive = true) {
  render(
    <WebViewHtmlPreview html="<p>Quote</p>" accessibilityLabel="Preview" isInteractive={isInteractive} />,
  );
  return getWebView().props;
}

it('shows the HTML with JavaScript off', () => {
  expect(renderPreview()).toMatchObject({ source: { html: '<p>Quote</p>' }, javaScriptEnabled: false });
});

it('passes no URL to the system browser', () => {
  expect(renderPreview().originWhitelist).toEqual(['*']);
});

it.each([
  ['about:blank', true],
  ['https://example.com/', false],
  ['tel:5550100', false],
])('answers a request for %s with %s', (url, expectedAnswer) => {
  expect(renderPreview().onShouldStartLoadWithRequest({ url })).toBe(expectedAnswer);
});

it('scrolls and zooms when interactive', () => {
  expect(renderPreview(true)).toMatchObject({ scrollEnabled: true, setBuiltInZoomControls: true });
});

it('is an image that ignores touches when not interactive', () => {
  renderPreview(false);

  expect(screen.getByRole('image', { name: 'Preview' })).toHaveProp('pointerEvents', 'none');
});

it.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])(
  'mounts a new view after %s',
  (eventName) => {
    const props = renderPreview();
    const firstWebView = getWebView();

    act(() => props[eventName]());

    expect(getWebView() === firstWebView).toBe(false);
  },
);
