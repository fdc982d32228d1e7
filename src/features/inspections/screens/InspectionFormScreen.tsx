import { useState } from 'react';
import { useQueuedWrite } from '../../../shared/infrastructure/sync/useLocalWrites';
import type { InspectionFormParams } from '../../../shared/navigation/routes/inspections';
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
  const resumedDraft =
    storedDraft && matchesDraft(params, storedDraft) ? storedDraft : undefined;
  const [initialDraft, setInitialDraft] = useState<InspectionDraft | undefined>(
    queuedWrite
      ? convertBodyToDraft(queuedWrite.id, queuedWrite.body)
      : resumedDraft,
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

/** Returns whether `draft` is the inspection that `params` asks for, so that it resumes without a question. */
function matchesDraft(
  params: InspectionFormParams,
  draft: InspectionDraft,
): boolean {
  return (['stageId', 'templateId', 'requestId'] as const).every(
    key => params[key] === undefined || params[key] === draft[key],
  );
}
