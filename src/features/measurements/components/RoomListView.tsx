import FileText from 'lucide-react-native/icons/file-text';
import Plus from 'lucide-react-native/icons/plus';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { Button } from '../../../shared/ui/Button';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { FooterBar } from '../../../shared/ui/FooterBar';
import { PagedList } from '../../../shared/ui/PagedList';
import { Screen } from '../../../shared/ui/Screen';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { MAX_ROOM_COUNT } from '../domain/measurement';
import { useMeasurementActions } from '../hooks/useMeasurementActions';
import type { MeasurementEditor } from '../hooks/useMeasurementEditor';
import { useMeasurementText } from '../locales';
import { MeasurementHeader } from './MeasurementHeader';
import { MeasurementPhotos } from './MeasurementPhotos';
import { MeasurementSummary } from './MeasurementSummary';
import { RoomIdentitySheet } from './RoomIdentitySheet';
import { RoomRow } from './RoomRow';

export function RoomListView({ editor }: { editor: MeasurementEditor }) {
  const t = useMeasurementText();
  const actions = useMeasurementActions(editor);
  const newRoomSheet = useDisclosure();
  const { canEdit, isDirty, openRoom } = editor;
  const { rooms, photos } = editor.draft;
  const hasRooms = rooms.length > 0;
  const addRoomAction =
    canEdit && rooms.length < MAX_ROOM_COUNT
      ? { label: t('room.add'), icon: Plus, onPress: newRoomSheet.open }
      : undefined;

  function renderFooter() {
    if (canEdit && !editor.measurement.isSubmitted) {
      return (
        <FooterBar>
          {isDirty && (
            <Button
              label={t('editor.saveDraft')}
              variant="secondary"
              onPress={editor.saveChanges}
            />
          )}
          <Button
            label={t('editor.submit')}
            onPress={editor.submitMeasurement}
          />
        </FooterBar>
      );
    }
    return (
      <FooterBar>
        {canEdit && isDirty ? (
          <Button
            label={t('editor.saveChanges')}
            onPress={editor.saveChanges}
          />
        ) : (
          <Button
            label={t('editor.sheet')}
            icon={FileText}
            variant="secondary"
            onPress={actions.openSheet}
          />
        )}
      </FooterBar>
    );
  }

  return (
    <Screen
      body="list"
      header={<MeasurementHeader editor={editor} actions={actions} />}
      footer={hasRooms && renderFooter()}
    >
      <PagedList
        items={rooms}
        getKey={room => room.id}
        renderItem={room => (
          <RoomRow draft={room} onPress={() => openRoom(room.id)} />
        )}
        header={
          <>
            <MeasurementSummary editor={editor} />
            {hasRooms && (
              <SectionLabel title={t('editor.rooms')} action={addRoomAction} />
            )}
          </>
        }
        empty={
          <EmptyState
            illustration="house"
            title={t('editor.emptyTitle')}
            message={canEdit ? t('editor.emptyMessage') : undefined}
            actions={[addRoomAction]}
          />
        }
        footer={
          (hasRooms || photos.length > 0) && (
            <MeasurementPhotos
              label={t('editor.photos')}
              photos={photos}
              remainingCount={editor.remainingPhotoCount}
              onChange={canEdit ? editor.updatePhotos : undefined}
            />
          )
        }
      />
      <RoomIdentitySheet
        {...newRoomSheet.props}
        rooms={rooms}
        onSave={identity => openRoom(editor.addRoom(identity))}
      />
    </Screen>
  );
}
