import { WebView } from 'react-native-webview';
import type { PdfViewerProps } from '../../ports/views';
import { useThemeColors } from '../../ui/theme/useThemeColors';
import { escapeHtml } from './escapeHtml';

function createPagesHtml(pageUrls: string[], backgroundColor: string): string {
  const images = pageUrls.map(
    url =>
      `<img src="${escapeHtml(url)}" loading="lazy" onerror="reportFailure()">`,
  );
  // Until a page loads it has A4 proportions, so that distant pages stay unloaded.
  return `<!DOCTYPE html>
    <meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=8">
    <style>
      body { margin: 0; background: ${backgroundColor}; }
      img { display: block; width: 100%; aspect-ratio: auto 210 / 297; margin-bottom: 8px; }
    </style>
    <script>
      function reportFailure() { window.ReactNativeWebView.postMessage('failure'); }
    </script>
    ${images.join('')}`;
}

/** Shows the pages in one scrollable column with pinch zoom. */
export function PdfViewer({ pageUrls, onError }: PdfViewerProps) {
  const colors = useThemeColors();
  return (
    <WebView
      // The library requires this value for an HTML source.
      originWhitelist={['*']}
      source={{ html: createPagesHtml(pageUrls, colors.muted) }}
      style={{ backgroundColor: colors.muted }}
      onMessage={() => onError()}
      onError={() => onError()}
      // The OS ends the page's process under memory pressure, which leaves the view blank.
      onContentProcessDidTerminate={() => onError()}
      onRenderProcessGone={() => onError()}
    />
  );
}
