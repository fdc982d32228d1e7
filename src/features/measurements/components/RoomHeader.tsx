import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo } from 'react';
import { useCommonText } from '../../../shared/locales';
import { IconButton } from '../../../shared/ui/IconButton';
import { StackHeader } from '../../../shared/ui/StackHeader';

interface Props {
  title: string;
  subtitle: string;
  openRoom: (roomId: string | null) => void;
  /** Undefined for a read-only room. */
  onOpenMenu: (() => void) | undefined;
}

export const RoomHeader = memo(
  ({ title, subtitle, openRoom, onOpenMenu }: Props) => {
    const tCommon = useCommonText();
    return (
      <StackHeader
        title={title}
        subtitle={subtitle}
        actions={
          onOpenMenu && (
            <IconButton
              icon={Ellipsis}
              label={tCommon('moreActions')}
              onPress={onOpenMenu}
            />
          )
        }
        onBack={() => openRoom(null)}
      />
    );
  },
);
