import { View } from 'react-native';
import { joinDetails } from '../../../shared/domain/text';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { Button } from '../../../shared/ui/Button';
import { Card } from '../../../shared/ui/Card';
import { FooterBar } from '../../../shared/ui/FooterBar';
import { Screen } from '../../../shared/ui/Screen';
import { StackHeader } from '../../../shared/ui/StackHeader';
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
import { RoomIdentitySheet } from './RoomIdentitySheet';
import { RoomMenu } from './RoomMenu';
import { RoomSketch } from './RoomSketch';

/** One room. No other room is rendered or evaluated, so a keystroke's cost does not grow with them. */
export function RoomView({
  editor,
  room,
}: {
  editor: MeasurementEditor;
  room: RoomDraft;
}) {
  const t = useMeasurementText();
  const newRoomSheet = useDisclosure();
  const { canEdit, openRoom } = editor;
  const { rooms } = editor.draft;
  const index = rooms.indexOf(room);
  const hasNextRoom = index + 1 < rooms.length;
  const { figures, plan, hasExcessOpenings, hasNoFloor } = evaluateRoom(room);
  const onChange = canEdit
    ? (changes: Partial<RoomDraft>) => editor.updateRoom(room.id, changes)
    : undefined;

  return (
    <Screen
      header={
        <StackHeader
          title={room.name}
          subtitle={joinDetails(
            t('room.position', { number: index + 1, count: rooms.length }),
            editor.isDirty && t('savedOnPhone'),
          )}
          actions={canEdit && <RoomMenu editor={editor} room={room} />}
          onBack={() => openRoom(null)}
        />
      }
      footer={
        <FooterBar>
          <Button
            label={t('room.allRooms')}
            variant="secondary"
            onPress={() => openRoom(null)}
          />
          {(hasNextRoom || (canEdit && rooms.length < MAX_ROOM_COUNT)) && (
            <Button
              label={t('room.next')}
              onPress={
                hasNextRoom
                  ? () => openRoom(rooms[index + 1].id)
                  : newRoomSheet.open
              }
            />
          )}
        </FooterBar>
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
        isChecked={editor.checkedRoomId === room.id}
      />
      <OpeningsSection
        room={room}
        onChange={onChange}
        hasError={hasExcessOpenings}
      />
      <MeasurementPhotos
        label={t('room.photos')}
        photos={room.photos}
        remainingCount={editor.remainingPhotoCount}
        onChange={onChange && (photos => onChange({ photos }))}
      />
      <IrregularShapeSection
        room={room}
        onChange={onChange}
        hasError={hasNoFloor}
      />
      <RoomIdentitySheet
        {...newRoomSheet.props}
        rooms={rooms}
        onSave={identity => openRoom(editor.addRoom(identity))}
      />
    </Screen>
  );
}
