import { useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { getErrorMessage } from '../../../shared/errors/errorMessages';
import { useErrorToast } from '../../../shared/errors/useErrorToast';
import { useMediaUpload } from '../../../shared/media/useMediaUpload';
import { useDeviceServices } from '../../../shared/ports/DeviceServices';
import type { PickedFile } from '../../../shared/ports/files';
import { useToast } from '../../../shared/ui/useToast';
import type { DesignFile } from '../domain/design';
import { useDesignText } from '../locales';

/** A picked file that is not on the server yet. */
export interface Upload {
  id: string;
  file: PickedFile;
  fraction: number;
  errorMessage?: string;
}

export type FileUploads = ReturnType<typeof useFileUploads>;

/** Picks files and uploads them in order. A failed upload stays listed until it is retried or removed. */
export function useFileUploads(onUploaded: (file: DesignFile) => void) {
  const t = useDesignText();
  const { documentPicker, photoPicker } = useDeviceServices();
  const { uploadFile } = useMediaUpload();
  const showToast = useToast();
  const showError = useErrorToast();
  const [uploads, setUploads] = useState<Upload[]>([]);

  function updateUpload(id: string, changes: Partial<Upload>) {
    setUploads(current =>
      current.map(upload =>
        upload.id === id ? { ...upload, ...changes } : upload,
      ),
    );
  }

  function removeUpload(id: string) {
    setUploads(current => current.filter(upload => upload.id !== id));
  }

  async function sendUpload({ id, file }: Upload) {
    updateUpload(id, { fraction: 0, errorMessage: undefined });
    try {
      onUploaded(
        await uploadFile(file, fraction => updateUpload(id, { fraction })),
      );
      removeUpload(id);
    } catch (error) {
      updateUpload(id, { errorMessage: getErrorMessage(error) });
    }
  }

  async function addFiles(files: readonly PickedFile[]) {
    const newUploads = files.map(file => ({
      id: createUuid(),
      file,
      fraction: 0,
    }));
    setUploads(current => [...current, ...newUploads]);
    for (const upload of newUploads) {
      await sendUpload(upload);
    }
  }

  async function pickFromLibrary(maxCount: number): Promise<PickedFile[]> {
    const result = await photoPicker.pickPhotos(maxCount);
    if (result.status === 'denied') {
      showToast({ message: t('form.libraryDenied'), tone: 'warning' });
    }
    return result.status === 'picked' ? result.files : [];
  }

  return {
    uploads,
    addDocuments: () =>
      documentPicker
        .pickDocuments({ kind: 'design', allowsMultiple: true })
        .then(addFiles, showError),
    addPictures: (maxCount: number) =>
      pickFromLibrary(maxCount).then(addFiles, showError),
    retryUpload: sendUpload,
    removeUpload,
  };
}
