import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { memo } from 'react';
import { View } from 'react-native';
import {
  KeyboardController,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { useUiText } from '../locales';

/** Moves between fields, because the decimal pad has no return key. Hidden with the keyboard. */
export const KeyboardBar = memo(() => {
  const t = useUiText();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  if (!isKeyboardVisible) {
    return null;
  }
  return (
    <View className="flex-row border-t border-border bg-muted pl-2 pr-5">
      <IconButton
        icon={ChevronUp}
        color="info"
        label={t('previousField')}
        onPress={() => KeyboardController.setFocusTo('prev')}
      />
      <IconButton
        icon={ChevronDown}
        color="info"
        label={t('nextField')}
        onPress={() => KeyboardController.setFocusTo('next')}
      />
      <Button
        variant="text"
        className="ml-auto"
        label={t('done')}
        onPress={() => KeyboardController.dismiss()}
      />
    </View>
  );
});
