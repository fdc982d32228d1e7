import type {
  DocumentPicker,
  PhotoPicker,
  PhotoPickResult,
  PickedFile,
} from '../../../src/shared/ports/files';
import { isSettingEnabled } from '../phoneSettings';

const ACCEPTED_TYPES = {
  design: 'image/*,application/pdf',
  spreadsheet: '.xlsx,.xls,.csv',
};

/** Opens the browser's file chooser. Resolves with an empty array on cancel. */
async function chooseFiles(
  accept: string,
  multiple: boolean,
): Promise<PickedFile[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept, multiple, hidden: true });
  document.body.append(input);
  await new Promise(resolve => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  return [...(input.files ?? [])].map(file => ({
    uri: URL.createObjectURL(file),
    name: file.name,
    mimeType: file.type || 'application/octet-stream',
  }));
}

async function pickPhotos(maxCount: number): Promise<PhotoPickResult> {
  const files = await chooseFiles('image/*', maxCount > 1);
  return files.length === 0
    ? { status: 'cancelled' }
    : { status: 'picked', files: files.slice(0, maxCount) };
}

export const photoPicker: PhotoPicker = {
  takePhoto: async () =>
    isSettingEnabled('camera-denied') ? { status: 'denied' } : pickPhotos(1),
  pickPhotos,
};

export const documentPicker: DocumentPicker = {
  pickDocuments: ({ kind, allowsMultiple }) =>
    chooseFiles(ACCEPTED_TYPES[kind], allowsMultiple),
};
