import NativeDateTimePicker from '@react-native-community/datetimepicker';
import { clamp } from 'date-fns/clamp';
import { maxTime, minTime } from 'date-fns/constants';
import { useState } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { DateTimePickerProps } from '../../ports/views';
import { Text } from '../../ui/Text';
import { useThemeColors } from '../../ui/theme/useThemeColors';
import { useLanguage } from '../i18n/i18n';
import { useDeviceText } from './locales';

function ToolbarButton(props: { label: string; onPress: () => void }) {
  return (
    <Pressable
      accessibilityRole="button"
      className="min-h-12 justify-center px-5 active:opacity-60"
      onPress={props.onPress}
    >
      <Text variant="heading" color="info">
        {props.label}
      </Text>
    </Pressable>
  );
}

/** The iOS picker is an inline view, so this adds the dialog and its buttons. */
export function IosDateTimePicker({
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onCancel,
}: DateTimePickerProps) {
  const t = useDeviceText();
  const language = useLanguage();
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  // The picker shows an out-of-range value at the nearest limit without reporting a change.
  const [selection, setSelection] = useState(() =>
    clamp(value, {
      start: minimumDate ?? minTime,
      end: maximumDate ?? maxTime,
    }),
  );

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
        <View className="flex-row justify-between self-stretch">
          <ToolbarButton label={t('cancel')} onPress={onCancel} />
          <ToolbarButton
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
