import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import { useNewRecordId } from '../../../shared/forms/useNewRecordId';
import { useLocalWrite } from '../../../shared/infrastructure/sync/useLocalWrites';
import type { ScreenProps } from '../../../shared/navigation/types';
import { getMeasurementQuery } from '../../../shared/queries/measurements';
import { RoomListView } from '../components/RoomListView';
import { RoomView } from '../components/RoomView';
import {
  applyLocalWrite,
  convertServerRecord,
  createEmptyMeasurement,
  getDraftKey,
  getNewDraftKey,
  type Measurement,
} from '../domain/measurement';
import { useMeasurementEditor } from '../hooks/useMeasurementEditor';
import { useResumedMeasurementId } from '../hooks/useResumedMeasurementId';
import { useMeasurementText } from '../locales';

export function MeasurementScreen({
  route: { params },
}: ScreenProps<'Measurement'>) {
  return 'measurementId' in params ? (
    <ExistingMeasurement
      key={params.measurementId}
      measurementId={params.measurementId}
    />
  ) : (
    <NewMeasurement key={params.customerId} {...params} />
  );
}

function ExistingMeasurement({ measurementId }: { measurementId: string }) {
  const t = useMeasurementText();
  const query = useQuery(getMeasurementQuery(measurementId));
  const write = useLocalWrite('measurement', measurementId, query);
  // A record that exists only on the phone gives 404, so its write hides the query's error.
  const state = write
    ? { data: applyLocalWrite(write, query.data), error: null }
    : {
        data: query.data && convertServerRecord(query.data),
        error: query.error,
      };
  return (
    <QueryScreen
      query={{ ...state, refetch: query.refetch }}
      title={t('title')}
    >
      {measurement => (
        <Editor
          measurement={measurement}
          draftKey={getDraftKey(measurementId)}
        />
      )}
    </QueryScreen>
  );
}

function NewMeasurement({
  customerId,
  appointmentId,
}: {
  customerId: string;
  appointmentId?: string;
}) {
  const newId = useNewRecordId();
  const resumedId = useResumedMeasurementId(customerId, appointmentId);
  const measurement = useMemo(
    () => createEmptyMeasurement(newId, customerId, appointmentId ?? null),
    [newId, customerId, appointmentId],
  );
  return resumedId && resumedId !== newId ? (
    <ExistingMeasurement measurementId={resumedId} />
  ) : (
    <Editor measurement={measurement} draftKey={getNewDraftKey(customerId)} />
  );
}

function Editor({
  measurement,
  draftKey,
}: {
  measurement: Measurement;
  draftKey: string;
}) {
  const editor = useMeasurementEditor(measurement, draftKey);
  const room = editor.currentRoom;
  return room ? (
    <RoomView key={room.id} editor={editor} room={room} />
  ) : (
    <RoomListView editor={editor} />
  );
}
