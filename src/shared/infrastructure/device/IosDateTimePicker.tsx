import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { DateTimePickerProps } from '../../ports/views';
import { Button } from '../../ui/Button';
import { useUiText } from '../../ui/locales';
import { Overlay } from '../../ui/overlay/Overlay';
import { useThemeColors } from '../../ui/theme/useThemeColors';
import { useLanguage } from '../i18n/i18n';

/** Both default to 24-hour time, as the app shows it. Plain `en` has AM and PM. */
const PICKER_LOCALES = { en: 'en_GB', zh: 'zh_CN' };

/** The iOS picker is an inline view, so this adds the dialog and its buttons. */
export function IosDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const t = useUiText();
  const language = useLanguage();
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const [selection, setSelection] = useState(value);

  return (
    <Overlay isOpen label={t('select')} onClose={onCancel}>
      <Pressable
        accessible={false}
        className="flex-1 bg-scrim/50"
        onPress={onCancel}
      />
      <View
        className="absolute inset-x-0 bottom-0 items-center rounded-t-sheet bg-card pt-2"
        style={{ paddingBottom: insets.bottom }}
        onAccessibilityEscape={onCancel}
      >
        <View className="flex-row justify-between self-stretch px-5">
          <Button variant="text" label={t('cancel')} onPress={onCancel} />
          <Button
            variant="text"
            label={t('done')}
            onPress={() => onConfirm(selection)}
          />
        </View>
        <NativeDateTimePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          locale={PICKER_LOCALES[language]}
          accentColor={colors.primary}
          value={selection}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onValueChange={(_event, date) => setSelection(date)}
        />
      </View>
    </Overlay>
  );
}
