import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { useUiText } from './locales';
import { Text } from './Text';

interface Props {
  title: string;
  subtitle?: string;
  /** A badge, text or text button, aligned with the gutter. */
  trailing?: ReactNode;
  /** IconButtons, after `trailing`. */
  actions?: ReactNode;
  /** Replaces `navigation.goBack`. */
  onBack?: () => void;
}

export function StackHeader({
  title,
  subtitle,
  trailing,
  actions,
  onBack,
}: Props) {
  const t = useUiText();
  const navigation = useNavigation();
  return (
    <View className="min-h-14 flex-row items-center gap-1 px-2.5 py-1.5">
      <IconButton
        icon={ChevronLeft}
        label={t('back')}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View className="flex-1">
        <Text role="heading" variant="heading" numberOfLines={2}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="metadata" color="muted-foreground" numberOfLines={1}>
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing ? (
        <View className="flex-row items-center gap-2 pl-1 pr-2.5">
          {trailing}
        </View>
      ) : null}
      {actions}
    </View>
  );
}
