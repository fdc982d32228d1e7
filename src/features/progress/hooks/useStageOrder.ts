import { useState, useMemo } from 'react';
import { useErrorToast } from '../../../shared/errors/useErrorToast';
import { useApiWrite } from '../../../shared/infrastructure/query/useApiWrite';
import type { Stage } from '../domain/stage';

/** Returns the pending stages, in the dragged order until the server has answered. */
export function useStageOrder(projectId: string, stages: readonly Stage[]) {
  const write = useApiWrite();
  const showError = useErrorToast();
  const [draggedStages, setDraggedStages] = useState<Stage[]>();
  const savedStages = useMemo(
    () => stages.filter(({ state }) => state === 'pending'),
    [stages],
  );

  async function reorderStages(reorderedStages: Stage[]) {
    setDraggedStages(reorderedStages);
    const body = { projectId, stageIds: reorderedStages.map(({ id }) => id) };
    await write(['stage'], api => api.POST('/stages/reorder', { body })).catch(
      showError,
    );
    setDraggedStages(current =>
      current === reorderedStages ? undefined : current,
    );
  }

  return { pendingStages: draggedStages ?? savedStages, reorderStages };
}
