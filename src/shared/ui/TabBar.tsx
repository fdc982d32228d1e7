import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { Pressable, View } from 'react-native';
import { Text } from './Text';
import { useThemeColors } from './theme/useThemeColors';

/** Reads the `title` and `tabBarIcon` options of each tab. As in iOS's own bar, labels keep their size and a long press enlarges one. */
export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps) {
  const colors = useThemeColors();
  return (
    <View
      role="tablist"
      className="flex-row border-t border-border bg-card px-1"
      style={{ paddingBottom: insets.bottom }}
    >
      {state.routes.map((route, index) => {
        const { title = route.name, tabBarIcon } =
          descriptors[route.key].options;
        const isSelected = index === state.index;
        const color = isSelected ? 'info' : 'muted-foreground';

        function selectTab() {
          const event = navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isSelected && !event.defaultPrevented) {
            navigation.navigate(route.name, route.params);
          }
        }

        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-label={title}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={title}
            onPress={selectTab}
            className="min-h-14 min-w-14 shrink grow items-center justify-center gap-1 active:opacity-60"
          >
            <View aria-hidden>
              {tabBarIcon?.({
                focused: isSelected,
                color: colors[color],
                size: 22,
              })}
            </View>
            <Text
              variant="caption"
              color={color}
              numberOfLines={1}
              allowFontScaling={false}
            >
              {title}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}
