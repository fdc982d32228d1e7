import type { FileSharer } from '../../../src/shared/ports/files';
import { sendRequest } from './network';

/** Saves the file as a browser download. */
export const fileSharer: FileSharer = {
  async shareFile({ url, fileName }) {
    const response = await sendRequest(new Request(url));
    if (!response.ok) {
      throw new Error(`GET for ${fileName} returned ${response.status}.`);
    }
    const link = document.createElement('a');
    link.href = URL.createObjectURL(await response.blob());
    link.download = fileName;
    link.click();
  },
};
