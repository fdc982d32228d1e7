import { memo } from 'react';
import { Button } from '../../../shared/ui/Button';
import { FooterBar } from '../../../shared/ui/FooterBar';
import { useMeasurementText } from '../locales';

interface Props {
  nextRoomId: string | undefined;
  openRoom: (roomId: string | null) => void;
  /** Follows the last room. Undefined if no room can be added. */
  onAddRoom: (() => void) | undefined;
}

export const RoomFooter = memo(({ nextRoomId, openRoom, onAddRoom }: Props) => {
  const t = useMeasurementText();
  const onNext = nextRoomId ? () => openRoom(nextRoomId) : onAddRoom;
  return (
    <FooterBar>
      <Button
        label={t('room.allRooms')}
        variant="secondary"
        onPress={() => openRoom(null)}
      />
      {onNext && <Button label={t('room.next')} onPress={onNext} />}
    </FooterBar>
  );
});
