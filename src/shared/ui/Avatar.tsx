import clsx from 'clsx';
import { View } from 'react-native';
import { Text } from './Text';
import { TONES, type Tone } from './theme/tones';

const AVATAR_TONES: Tone[] = ['info', 'violet', 'teal', 'warning', 'success'];
const HAN_CHARACTER_PATTERN = /[\u3400-\u9fff]/g;
const SIZES = {
  small: { className: 'h-8 w-8', textVariant: 'caption' },
  medium: { className: 'h-10 w-10', textVariant: 'control' },
  large: { className: 'h-14 w-14', textVariant: 'heading' },
} as const;

/** Returns the surname character of a Chinese `name`, or the first and last initials of another. */
function getInitials(name: string): string {
  const hanCharacters = name.match(HAN_CHARACTER_PATTERN);
  if (hanCharacters) {
    return hanCharacters[0];
  }
  const [first, ...others] = name
    .trim()
    .split(/\s+/)
    .map(word => Array.from(word)[0] ?? '');
  return (first + others.slice(-1).join('')).toUpperCase();
}

function getNameTone(name: string): Tone {
  const codeSum = Array.from(name).reduce(
    (sum, character) => sum + character.charCodeAt(0),
    0,
  );
  return AVATAR_TONES[codeSum % AVATAR_TONES.length];
}

interface Props {
  name: string;
  size?: keyof typeof SIZES;
  /** By default, a stable tone derived from `name`. */
  tone?: Tone;
}

export function Avatar({
  name,
  size = 'medium',
  tone = getNameTone(name),
}: Props) {
  return (
    <View
      aria-hidden
      className={clsx(
        'items-center justify-center rounded-full',
        SIZES[size].className,
        TONES[tone].surfaceClass,
      )}
    >
      <Text
        variant={SIZES[size].textVariant}
        weight="semibold"
        color={TONES[tone].color}
        allowFontScaling={false}
      >
        {getInitials(name)}
      </Text>
    </View>
  );
}
