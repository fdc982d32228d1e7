import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { getFieldErrorMessage } from '../../../shared/errors/errorMessages';
import { useNewRecordId } from '../../../shared/forms/useNewRecordId';
import type { InspectionFormParams } from '../../../shared/navigation/routes/inspections';
import { getChecklistTemplatesQuery } from '../../../shared/queries/catalog';
import { getStagesQuery } from '../../../shared/queries/progress';
import { createDraft, type InspectionDraft } from '../domain/checklist';
import { useProjectName } from './useProjectName';
import { useStoredDrafts } from './useStoredDrafts';

/** Until the inspector chooses, the active stage and the checklist of its name are selected. */
export function useInspectionSetup(
  params: InspectionFormParams,
  onStart: (draft: InspectionDraft) => void,
) {
  const id = useNewRecordId();
  const [projectId, setProjectId] = useState(params.projectId);
  const [chosenStageId, setChosenStageId] = useState(params.stageId);
  const [chosenTemplateId, setChosenTemplateId] = useState(params.templateId);
  const [areErrorsVisible, setAreErrorsVisible] = useState(false);
  const projectName = useProjectName(projectId);
  const [storedDraft] = useStoredDrafts(projectId ? [projectId] : []);
  const templatesQuery = useQuery(getChecklistTemplatesQuery());
  const stagesQuery = useQuery({
    ...getStagesQuery(projectId ?? ''),
    enabled: Boolean(projectId),
  });

  const stages = stagesQuery.data?.items ?? [];
  const activeStageId = stages.find(({ state }) => state === 'active')?.id;
  const stageId =
    (chosenStageId === undefined ? activeStageId : chosenStageId) ?? null;
  const stageName = stages.find(stage => stage.id === stageId)?.name;
  const template = templatesQuery.data?.items.find(candidate =>
    chosenTemplateId
      ? candidate.id === chosenTemplateId
      : stageName && candidate.name.startsWith(stageName),
  );

  function startInspection() {
    setAreErrorsVisible(true);
    if (storedDraft) {
      onStart(storedDraft);
    } else if (projectId && template) {
      const requestId =
        projectId === params.projectId ? params.requestId : undefined;
      onStart(createDraft({ id, projectId, stageId, requestId }, template));
    }
  }

  return {
    startInspection,
    storedDraft: storedDraft as InspectionDraft | undefined,
    templatesQuery,
    templateId: template?.id,
    isTemplateMissing: areErrorsVisible && !template,
    selectTemplate: setChosenTemplateId,
    projectFieldProps: {
      value: projectName ? { name: projectName } : null,
      error:
        areErrorsVisible && !projectId
          ? getFieldErrorMessage('required')
          : undefined,
      onChange(project: { id: string }) {
        setProjectId(project.id);
        setChosenStageId(undefined);
      },
    },
    stageFieldProps: {
      options: stages.map(stage => ({ value: stage.id, label: stage.name })),
      value: stageId,
      onChange: setChosenStageId,
      onClear: () => setChosenStageId(null),
    },
  };
}
