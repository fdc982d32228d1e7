import { View } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { ListRow } from './ListRow';
import { DISMISSAL_DURATION_MS } from './overlay/useOverlayStack';
import { Sheet } from './Sheet';
import { Skeleton } from './Skeleton';

export interface SheetAction {
  icon: IconComponent;
  label: string;
  description?: string;
  isDestructive?: boolean;
  /** Runs after the sheet has closed, so it can open the camera or the share sheet. */
  onPress: () => unknown;
}

interface Props {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** Shows a skeleton instead of `actions`. */
  isLoading?: boolean;
  /** Falsy entries are skipped, so that `canEdit && {...}` works. */
  actions: readonly (SheetAction | false | null | undefined)[];
}

export function ActionSheet({ actions, isLoading, ...sheetProps }: Props) {
  function selectAction(action: SheetAction) {
    sheetProps.onClose();
    setTimeout(() => action.onPress(), DISMISSAL_DURATION_MS);
  }

  return (
    <Sheet {...sheetProps}>
      {isLoading ? (
        <Skeleton count={2} />
      ) : (
        <View className="-mx-4">
          {actions.map(
            action =>
              action && (
                <ListRow
                  key={action.label}
                  title={action.label}
                  titleColor={
                    action.isDestructive ? 'destructive' : 'foreground'
                  }
                  subtitle={action.description}
                  accessibilityLabel={action.label}
                  leading={
                    <Icon
                      icon={action.icon}
                      color={
                        action.isDestructive
                          ? 'destructive'
                          : 'muted-foreground'
                      }
                    />
                  }
                  hasChevron={false}
                  onPress={() => selectAction(action)}
                />
              ),
          )}
        </View>
      )}
    </Sheet>
  );
}
