import Plus from 'lucide-react-native/icons/plus';
import { Pressable } from 'react-native';
import { Icon, type IconComponent } from './Icon';
import { useThemeColors } from './theme/useThemeColors';

interface Props {
  /** The accessible name. */
  label: string;
  onPress: () => void;
  icon?: IconComponent;
}

/** Floats at the bottom right: pass it as the `quickAction` of a Screen. */
export function QuickActionButton({ label, onPress, icon = Plus }: Props) {
  const colors = useThemeColors();
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="absolute bottom-5 right-5 h-14 w-14 items-center justify-center rounded-full bg-primary active:opacity-80"
      style={{ boxShadow: `0 6px 16px ${colors.primary}59` }}
    >
      <Icon icon={icon} size={26} color="primary-foreground" />
    </Pressable>
  );
}
