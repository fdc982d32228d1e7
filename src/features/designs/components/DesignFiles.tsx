import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Card } from '../../../shared/ui/Card';
import { Text } from '../../../shared/ui/Text';
import type { DesignFile } from '../domain/design';
import { useFileDescription } from '../hooks/useFileDescription';
import { FileImage } from './FileImage';

/** The first file at full width, and the others in two columns. Each opens in the viewer. */
export function DesignFiles({ files }: { files: readonly DesignFile[] }) {
  const navigation = useNavigation();
  const describeFile = useFileDescription();
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      {files.map((file, index) => (
        <View
          key={file.key}
          className={index === 0 ? 'w-full p-1.5' : 'w-1/2 p-1.5'}
        >
          <Card
            hasPadding={false}
            className="grow"
            accessibilityLabel={file.fileName}
            onPress={() =>
              navigation.navigate('DocumentViewer', {
                mediaKey: file.key,
                title: file.fileName,
              })
            }
          >
            <FileImage file={file} size={index === 0 ? 'cover' : 'tile'} />
            <View className="border-t border-border px-3 py-2">
              <Text variant="control" weight="semibold" numberOfLines={2}>
                {file.fileName}
              </Text>
              <Text variant="metadata" color="muted-foreground">
                {describeFile(file)}
              </Text>
            </View>
          </Card>
        </View>
      ))}
    </View>
  );
}
