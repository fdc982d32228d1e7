import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { DateTimePickerProps } from '../../ports/views';
import { Button } from '../../ui/Button';
import { useUiText } from '../../ui/locales';
import { useThemeColors } from '../../ui/theme/useThemeColors';
import { useLanguage } from '../i18n/i18n';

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
    <Modal transparent animationType="fade" onRequestClose={onCancel}>
      <Pressable
        accessible={false}
        className="flex-1 bg-scrim/50"
        onPress={onCancel}
      />
      <View
        className="absolute inset-x-0 bottom-0 items-center rounded-t-sheet bg-card pt-2"
        style={{ paddingBottom: insets.bottom }}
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
          locale={language}
          accentColor={colors.primary}
          value={selection}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onValueChange={(_event, date) => setSelection(date)}
        />
      </View>
    </Modal>
  );
}
