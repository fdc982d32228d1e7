import {
  errorCodes,
  isErrorWithCode,
  pick,
  types,
} from '@react-native-documents/picker';
import type { DocumentPicker } from '../../ports/files';

const ACCEPTED_TYPES = {
  design: [types.pdf, types.images],
  // On Android `types.csv` is a list of MIME types.
  spreadsheet: [types.xlsx, types.xls, types.csv].flat(),
};

export function createDocumentPicker(): DocumentPicker {
  return {
    async pickDocuments({ kind, allowsMultiple }) {
      try {
        const documents = await pick({
          type: ACCEPTED_TYPES[kind],
          allowMultiSelection: allowsMultiple,
        });
        return documents.map(({ uri, name, type }) => ({
          uri,
          name: name ?? 'document',
          // Android cannot upload a file that has no type.
          mimeType: type ?? 'application/octet-stream',
        }));
      } catch (error) {
        if (
          isErrorWithCode(error) &&
          error.code === errorCodes.OPERATION_CANCELED
        ) {
          return [];
        }
        throw error;
      }
    },
  };
}
