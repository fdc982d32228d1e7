import { createDocumentPicker } from '../documentPicker';

const mockPick = jest.fn();
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  pick: (options: object) => mockPick(options),
  types: { xlsx: 'xlsx', xls: 'xls', csv: ['text/csv'] },
}));

const pickSpreadsheet = () =>
  createDocumentPicker().pickDocuments({
    kind: 'spreadsheet',
    allowsMultiple: false,
  });

test('gives a document of unknown type a generic MIME type', async () => {
  mockPick.mockResolvedValue([{ uri: 'content://1', name: 'a', type: null }]);

  expect(await pickSpreadsheet()).toEqual([
    { uri: 'content://1', name: 'a', mimeType: 'application/octet-stream' },
  ]);
});

test('returns no files when the user cancels', async () => {
  mockPick.mockRejectedValue({ code: 'OPERATION_CANCELED' });

  expect(await pickSpreadsheet()).toEqual([]);
});

test('rejects on any other failure', async () => {
  mockPick.mockRejectedValue(new Error('No presenter'));

  await expect(pickSpreadsheet()).rejects.toThrow('No presenter');
});
