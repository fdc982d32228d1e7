import type { PdfViewerProps } from '../../../src/shared/ports/views';

export function PdfViewer({ pageUrls, onError }: PdfViewerProps) {
  return (
    <div className="pdf-pages" tabIndex={0}>
      {pageUrls.map((url, index) => (
        <img key={url} src={url} alt={`Page ${index + 1}`} onError={onError} />
      ))}
    </div>
  );
}
