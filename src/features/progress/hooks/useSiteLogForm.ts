import { useNavigation } from '@react-navigation/native';
import { joinDetails } from '../../../shared/domain/text';
import { useNewRecordId } from '../../../shared/forms/useNewRecordId';
import { useSchemaForm } from '../../../shared/forms/useSchemaForm';
import { useFormDraft } from '../../../shared/infrastructure/sync/useDraft';
import { useEnqueueWrite } from '../../../shared/infrastructure/sync/useEnqueueWrite';
import { useQueuedWrite } from '../../../shared/infrastructure/sync/useLocalWrites';
import type { StageContext } from '../domain/stage';
import { siteLogSchema } from '../domain/stageForms';

/** Queues a site log, or corrects the queued one with `siteLogId`. Leaving keeps a draft. */
export function useSiteLogForm(
  { project, stage }: StageContext,
  siteLogId?: string,
) {
  const navigation = useNavigation();
  const enqueueWrite = useEnqueueWrite();
  const newId = useNewRecordId();
  const queuedBody = useQueuedWrite('siteLog', siteLogId)?.body;
  const { form, control, createSubmitHandler } = useSchemaForm(siteLogSchema, {
    id: siteLogId ?? newId,
    text: queuedBody?.text ?? '',
    roomName: queuedBody?.roomName ?? '',
    photos: queuedBody?.photos ?? [],
  });
  const { clearDraft } = useFormDraft(`siteLog/${siteLogId ?? stage.id}`, form);

  const submit = createSubmitHandler(async ({ id, text, roomName, photos }) => {
    const isSaved = await enqueueWrite({
      kind: 'siteLog',
      id,
      body: { stageId: stage.id, text, roomName, photos },
      title: project.name,
      subtitle: joinDetails(stage.name, text),
      editRoute: {
        name: 'SiteLogForm',
        params: { projectId: project.id, stageId: stage.id, siteLogId: id },
      },
    });
    if (isSaved) {
      await clearDraft();
      navigation.goBack();
    }
  });

  return { control, submit };
}
