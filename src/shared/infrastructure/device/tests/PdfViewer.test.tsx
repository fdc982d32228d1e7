import { fireEvent, render, screen } from '@testing-library/react-native';
import { WebView } from 'react-native-webview';
import { PdfViewer } from '../PdfViewer';

jest.mock('react-native-webview', () => ({ WebView: () => null }));

function renderViewer(pageUrl: string) {
  const onError = jest.fn();
  render(<PdfViewer pageUrls={[pageUrl]} onError={onError} />);
  return { webView: screen.UNSAFE_getByType(WebView), onError };
}

test('escapes a page URL', () => {
  const { webView } = renderViewer('https://a.example/1?a="b"&c');

  expect(webView.props.source.html).toContain(
    'src="https://a.example/1?a=&#34;b&#34;&#38;c"',
  );
});

test('reports a page that fails to load', () => {
  const { webView, onError } = renderViewer('https://a.example/1');

  fireEvent(webView, 'message');

  expect(onError).toHaveBeenCalledTimes(1);
});

test.each(['contentProcessDidTerminate', 'renderProcessGone'])(
  'reports the event %s as an error',
  eventName => {
    const { webView, onError } = renderViewer('https://a.example/1');

    fireEvent(webView, eventName);

    expect(onError).toHaveBeenCalledTimes(1);
  },
);
