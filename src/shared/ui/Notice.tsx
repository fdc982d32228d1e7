import clsx from 'clsx';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Pressable, View } from 'react-native';
import { usePendingAction } from './hooks/usePendingAction';
import { Icon, type IconComponent } from './Icon';
import { Text } from './Text';
import { TONES, type Tone } from './theme/tones';

interface Props {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconComponent;
  action?: { label: string; onPress: () => unknown };
}

export function Notice({ message, title, tone = 'info', icon, action }: Props) {
  const { color, surfaceClass } = TONES[tone];
  const { runAction } = usePendingAction(action?.onPress);
  const isProblem = tone === 'warning' || tone === 'destructive';
  return (
    <View
      role={tone === 'destructive' ? 'alert' : undefined}
      className={clsx('flex-row gap-2.5 rounded-control p-3', surfaceClass)}
    >
      <Icon
        icon={icon ?? (isProblem ? TriangleAlert : Info)}
        size={18}
        color={color}
      />
      <View className="flex-1 gap-0.5">
        {title ? (
          <Text variant="control" weight="semibold" color={color}>
            {title}
          </Text>
        ) : null}
        <Text variant="metadata" color={color}>
          {message}
        </Text>
        {action && (
          <Pressable
            role="button"
            onPress={runAction}
            className="-mb-3 -mt-2 min-h-11 min-w-11 justify-center self-start active:opacity-60"
          >
            <Text
              variant="control"
              weight="semibold"
              color={color}
              className="underline"
            >
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </View>
  );
}
