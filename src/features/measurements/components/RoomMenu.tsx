import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { useCommonText } from '../../../shared/locales';
import { ActionSheet } from '../../../shared/ui/ActionSheet';
import { useConfirmation } from '../../../shared/ui/useConfirmation';
import { MAX_ROOM_COUNT } from '../domain/measurement';
import type { RoomDraft } from '../domain/roomDraft';
import type { MeasurementEditor } from '../hooks/useMeasurementEditor';
import { useMeasurementText } from '../locales';
import { RoomIdentitySheet } from './RoomIdentitySheet';

interface Props {
  editor: MeasurementEditor;
  room: RoomDraft;
  isOpen: boolean;
  onClose: () => void;
}

export function RoomMenu({ editor, room, ...menuProps }: Props) {
  const t = useMeasurementText();
  const tCommon = useCommonText();
  const confirm = useConfirmation();
  const renameSheet = useDisclosure();
  const { rooms } = editor.draft;

  async function confirmDeletion() {
    const isConfirmed = await confirm({
      title: t('room.deleteTitle', { name: room.name }),
      message: t(
        editor.measurement.serverRecord?.project
          ? 'room.deleteLinkedMessage'
          : 'room.deleteMessage',
      ),
      confirmLabel: tCommon('delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      editor.openRoom(null);
      editor.deleteRoom(room.id);
    }
  }

  return (
    <>
      <ActionSheet
        {...menuProps}
        title={room.name}
        actions={[
          { icon: Pencil, label: t('room.rename'), onPress: renameSheet.open },
          rooms.length < MAX_ROOM_COUNT && {
            icon: Copy,
            label: t('room.duplicate'),
            onPress: () => editor.openRoom(editor.duplicateRoom(room)),
          },
          {
            icon: Trash2,
            label: t('room.delete'),
            isDestructive: true,
            onPress: confirmDeletion,
          },
        ]}
      />
      <RoomIdentitySheet
        {...renameSheet.props}
        room={room}
        rooms={rooms}
        onSave={identity => editor.updateRoom(room.id, identity)}
      />
    </>
  );
}
