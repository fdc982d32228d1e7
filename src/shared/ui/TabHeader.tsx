import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
}

export function TabHeader({ title, subtitle, trailing }: Props) {
  return (
    <View className="flex-row items-center gap-2 px-5 pb-2 pt-3">
      <View className="flex-1">
        <Text
          role="heading"
          variant="title"
          allowFontScaling={false}
          className="tracking-[-0.4px]"
        >
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="metadata" color="muted-foreground" numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing}
    </View>
  );
}
