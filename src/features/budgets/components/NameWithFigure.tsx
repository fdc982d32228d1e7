import { View } from 'react-native';
import { Text } from '../../../shared/ui/Text';

/** The first line of a row: an item's name, and its amount or quantity at the right. */
export function NameWithFigure({
  name,
  figure,
}: {
  name: string;
  figure: string;
}) {
  return (
    <View className="flex-row flex-wrap justify-end gap-x-3">
      <Text numberOfLines={3} className="grow basis-24">
        {name}
      </Text>
      <Text weight="semibold" isTabular>
        {figure}
      </Text>
    </View>
  );
}
