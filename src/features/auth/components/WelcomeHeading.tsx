import { View } from 'react-native';
import { Text } from '../../../shared/ui/Text';
import { useAuthText } from '../locales';
import { AppMark } from './AppMark';
import { FloorPlanIllustration } from './FloorPlanIllustration';

export function WelcomeHeading() {
  const t = useAuthText();
  return (
    <View className="gap-2 pb-2 pt-4">
      <FloorPlanIllustration />
      <View className="flex-row items-center gap-3 pt-4">
        <AppMark />
        <Text role="heading" variant="title">
          {t('productName')}
        </Text>
      </View>
      <Text color="muted-foreground">{t('tagline')}</Text>
    </View>
  );
}
