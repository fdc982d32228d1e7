import { useState } from 'react';
import { useQueuedWrite } from '../../../shared/infrastructure/sync/useLocalWrites';
import type { ScreenProps } from '../../../shared/navigation/types';
import { Checklist } from '../components/Checklist';
import { InspectionSetup } from '../components/InspectionSetup';
import {
  convertBodyToDraft,
  getDraftKey,
  type InspectionDraft,
} from '../domain/checklist';
import { useStoredDrafts } from '../hooks/useStoredDrafts';

export function InspectionFormScreen({
  route: { params = {} },
}: ScreenProps<'InspectionForm'>) {
  const queuedWrite = useQueuedWrite('inspection', params.inspectionId);
  const [storedDraft] = useStoredDrafts(
    params.projectId ? [params.projectId] : [],
  );
  const [initialDraft, setInitialDraft] = useState<InspectionDraft | undefined>(
    queuedWrite
      ? convertBodyToDraft(queuedWrite.id, queuedWrite.body)
      : storedDraft,
  );

  if (!initialDraft) {
    return <InspectionSetup params={params} onStart={setInitialDraft} />;
  }
  // A correction must not replace the project's unfinished inspection.
  const draftKey =
    initialDraft.id === params.inspectionId
      ? `inspectionCorrection/${initialDraft.id}`
      : getDraftKey(initialDraft.projectId);
  return <Checklist draftKey={draftKey} initialDraft={initialDraft} />;
}
