import type { Schemas } from '../../../shared/infrastructure/api/types';
import { useApiWrite } from '../../../shared/infrastructure/query/useApiWrite';
import type { Stage } from '../domain/stage';

/** Each function rejects with an ApiError. */
export function useStageWrites(stage: Stage) {
  const write = useApiWrite();
  const params = { path: { stage_id: stage.id } };
  return {
    startStage: (body: Schemas['StageStart']) =>
      write(['stage'], api =>
        api.POST('/stages/{stage_id}/start', { params, body }),
      ),
    setPercent: (body: Schemas['StagePercent']) =>
      write(['stage'], api =>
        api.POST('/stages/{stage_id}/set-percent', { params, body }),
      ),
    completeStage: (body: Schemas['StageCompletion']) =>
      write(['stage'], api =>
        api.POST('/stages/{stage_id}/complete', { params, body }),
      ),
    delayStage: (body: Schemas['StageDelayCreation']) =>
      write(['stage'], api =>
        api.POST('/stages/{stage_id}/delay', { params, body }),
      ),
    undoTransition: (body: Schemas['StageUndo']) =>
      write(['stage'], api =>
        api.POST('/stages/{stage_id}/undo', { params, body }),
      ),
    deleteStage: () =>
      write(['stage'], api => api.DELETE('/stages/{stage_id}', { params })),
  };
}
