import { fireEvent, render, screen } from '@testing-library/react-native';

import { HtmlPreview } from './HtmlPreview';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

type LoadRequestHandler = (request: { url: string }) => boolean;

function renderWebView() {
  render(<HtmlPreview html="<p>Certificate</p>" accessibilityLabel="Preview" />);
  return screen.getByLabelText('Preview');
}

it('shows the HTML', () => {
  expect(renderWebView()).toHaveProp('source', { html: '<p>Certificate</p>' });
});

it('disables scripts', () => {
  expect(renderWebView()).toHaveProp('javaScriptEnabled', false);
});

it('disables persistent storage', () => {
  expect(renderWebView().props).toMatchObject({ incognito: true, cacheEnabled: false });
});

it('passes no URL to the system browser', () => {
  expect(renderWebView()).toHaveProp('originWhitelist', ['*']);
});

it.each([
  { url: 'about:blank', expected: true },
  { url: 'https://example.com/', expected: false },
  { url: 'tel:5550100', expected: false },
])('returns $expected for a request to load $url', ({ url, expected }) => {
  const shouldStartLoad = renderWebView().props.onShouldStartLoadWithRequest as LoadRequestHandler;

  expect(shouldStartLoad({ url })).toBe(expected);
});

it.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  'mounts a new web view on %s',
  (eventName) => {
    const webView = renderWebView();

    fireEvent(webView, eventName);

    expect(screen.getByLabelText('Preview')).not.toBe(webView);
  },
);
