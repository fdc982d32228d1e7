export interface DateTimePickerProps {
  mode: 'date' | 'time';
  /** Read and reported as wall-clock fields; the caller converts time zones. */
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onConfirm: (value: Date) => void;
  onCancel: () => void;
}

export interface PdfViewerProps {
  /** One rendered image per page, because Android's WebView cannot show a PDF. */
  pageUrls: string[];
  onError: () => void;
}
