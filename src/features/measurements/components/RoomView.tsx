import { useCallback } from 'react';
import { View } from 'react-native';
import { joinDetails } from '../../../shared/domain/text';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { useIsNarrow } from '../../../shared/hooks/useIsNarrow';
import { Card } from '../../../shared/ui/Card';
import { Screen } from '../../../shared/ui/Screen';
import { MAX_ROOM_COUNT } from '../domain/measurement';
import type { RoomDraft } from '../domain/roomDraft';
import { evaluateRoom } from '../domain/roomEvaluation';
import type { MeasurementEditor } from '../hooks/useMeasurementEditor';
import { useMeasurementText } from '../locales';
import { IrregularShapeSection } from './IrregularShapeSection';
import { MeasurementPhotos } from './MeasurementPhotos';
import { OpeningsSection } from './OpeningsSection';
import { RoomDimensions } from './RoomDimensions';
import { RoomFigures } from './RoomFigures';
import { RoomFooter } from './RoomFooter';
import { RoomHeader } from './RoomHeader';
import { RoomIdentitySheet } from './RoomIdentitySheet';
import { RoomMenu } from './RoomMenu';
import { RoomSketch } from './RoomSketch';

/** One room. Other rooms are not evaluated, and a keystroke skips the memoized sections. */
export function RoomView({
  editor,
  room,
}: {
  editor: MeasurementEditor;
  room: RoomDraft;
}) {
  const t = useMeasurementText();
  const isNarrow = useIsNarrow();
  const menu = useDisclosure();
  const newRoomSheet = useDisclosure();
  const { canEdit, openRoom, updateRoom } = editor;
  const { rooms } = editor.draft;
  const index = rooms.indexOf(room);
  const { figures, plan, hasExcessOpenings, hasNoFloor } = evaluateRoom(room);
  const changeRoom = useCallback(
    (changes: Partial<RoomDraft>) => updateRoom(room.id, changes),
    [updateRoom, room.id],
  );
  const onChange = canEdit ? changeRoom : undefined;

  return (
    <Screen
      header={
        <RoomHeader
          title={room.name}
          subtitle={joinDetails(
            t(isNarrow ? 'room.shortPosition' : 'room.position', {
              number: index + 1,
              count: rooms.length,
            }),
            editor.isDirty && t('savedOnPhone'),
          )}
          openRoom={openRoom}
          onOpenMenu={canEdit ? menu.open : undefined}
        />
      }
      footer={
        <RoomFooter
          nextRoomId={rooms[index + 1]?.id}
          openRoom={openRoom}
          onAddRoom={
            canEdit && rooms.length < MAX_ROOM_COUNT
              ? newRoomSheet.open
              : undefined
          }
        />
      }
    >
      <Card hasPadding={false} className="gap-1 px-4 py-3">
        <RoomSketch plan={plan} floorArea={figures.floor} />
        <View className="border-t border-border pt-2.5">
          <RoomFigures figures={figures} />
        </View>
      </Card>
      <RoomDimensions
        room={room}
        onChange={onChange}
        isValidated={editor.validatedRoomId === room.id}
      />
      <OpeningsSection
        openings={room.openings}
        onChange={onChange}
        hasError={hasExcessOpenings}
      />
      <MeasurementPhotos
        label={t('room.photos')}
        photos={room.photos}
        remainingCount={editor.remainingPhotoCount}
        onChange={onChange}
      />
      <IrregularShapeSection
        floorAdjustments={room.floorAdjustments}
        measuredPerimeterM={room.measuredPerimeterM}
        onChange={onChange}
        hasError={hasNoFloor}
      />
      <RoomMenu {...menu.props} editor={editor} room={room} />
      <RoomIdentitySheet
        {...newRoomSheet.props}
        rooms={rooms}
        onSave={identity => openRoom(editor.addRoom(identity))}
      />
    </Screen>
  );
}
