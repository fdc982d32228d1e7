import { Image, View } from 'react-native';
import type { PdfViewerProps } from '../../src/shared/ports/views';

export function FakePdfViewer({ pageUrls, onError }: PdfViewerProps) {
  return (
    <View testID="pdf-viewer">
      {pageUrls.map(uri => (
        <Image key={uri} testID="pdf-page" source={{ uri }} onError={onError} />
      ))}
    </View>
  );
}
