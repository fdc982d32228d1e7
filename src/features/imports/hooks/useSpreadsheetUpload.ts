import { useState } from 'react';
import { useErrorToast } from '../../../shared/errors/useErrorToast';
import { useMediaUpload } from '../../../shared/media/useMediaUpload';
import { useDeviceServices } from '../../../shared/ports/DeviceServices';
import type { PickedFile } from '../../../shared/ports/files';
import type { ImportProposal } from '../domain/mapping';
import { getUploadFields, type ImportTarget } from '../domain/targets';

export interface UploadedSpreadsheet {
  fileName: string;
  proposal: ImportProposal;
}

export interface UploadFailure {
  fileName: string;
  error: unknown;
}

/** Picks a file and uploads it. Cancelling the picker keeps the current file. */
export function useSpreadsheetUpload(target: ImportTarget) {
  const { documentPicker } = useDeviceServices();
  const { uploadPickedFile } = useMediaUpload();
  const showError = useErrorToast();
  const [spreadsheet, setSpreadsheet] = useState<UploadedSpreadsheet>();
  const [failure, setFailure] = useState<UploadFailure>();

  async function uploadSpreadsheet(file: PickedFile) {
    setFailure(undefined);
    try {
      const proposal = await uploadPickedFile<ImportProposal>(file, {
        path: '/imports',
        fields: getUploadFields(target),
      });
      setSpreadsheet({ fileName: file.name, proposal });
    } catch (error) {
      setSpreadsheet(undefined);
      setFailure({ fileName: file.name, error });
    }
  }

  function chooseFile() {
    return documentPicker
      .pickDocuments({ kind: 'spreadsheet', allowsMultiple: false })
      .then(([file]) => file && uploadSpreadsheet(file), showError);
  }

  return { spreadsheet, failure, chooseFile };
}
