import { View } from 'react-native';
import { Button, type ButtonProps } from '../../../shared/ui/Button';
import { Text } from '../../../shared/ui/Text';
import { AppMark } from './AppMark';

interface Props {
  title: string;
  message: string;
  /** A text button opposite the mark. */
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

/** The app's mark above a title and one sentence. */
export function AuthHeading({ title, message, action }: Props) {
  return (
    <View className="gap-1 pb-2 pt-5">
      <View className="flex-row items-center justify-between gap-3 pb-4">
        <AppMark />
        {action && <Button variant="text" className="shrink" {...action} />}
      </View>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="muted-foreground">{message}</Text>
    </View>
  );
}
