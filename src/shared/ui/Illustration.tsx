import Svg, { Circle, G, Path } from 'react-native-svg';
import { useThemeColors } from './theme/useThemeColors';

const BADGES = {
  plus: 'M128 32v16M120 40h16',
  check: 'M121 40l5 5 9-10',
  exclamation: 'M128 32v9M128 47.5v.1',
};

/** `outline` is filled with the card colour; `detail` is drawn over it. */
const DRAWINGS = {
  house: {
    outline: 'M32 120V68l48-40 48 40v52z',
    detail: 'M68 120V86h24v34M4 120h152',
    badge: BADGES.plus,
  },
  done: {
    outline:
      'M46 36h68a8 8 0 0 1 8 8v68a8 8 0 0 1-8 8H46a8 8 0 0 1-8-8V44a8 8 0 0 1 8-8z',
    detail: 'M38 58h84M58 28v16M102 28v16M64 89l11 11 21-23M14 120h132',
    badge: null,
  },
  search: {
    outline: 'M40 64a33 33 0 1 0 66 0 33 33 0 1 0-66 0z',
    detail: 'M97 88l26 26M55 62a18 18 0 0 1 16-16',
    badge: null,
  },
  document: {
    outline: 'M44 120V26h48l24 24v70z',
    detail: 'M92 26v24h24M58 68h44M58 84h44M58 100h26M14 120h132',
    badge: BADGES.plus,
  },
  clipboard: {
    outline: 'M42 120V38a6 6 0 0 1 6-6h64a6 6 0 0 1 6 6v82z',
    detail:
      'M66 32v-8h28v16H66zM55 63l5 5 8-10M78 64h26M55 91l5 5 8-10M78 92h26M14 120h132',
    badge: BADGES.check,
  },
  bell: {
    outline: 'M40 100c8-8 11-18 11-38a29 29 0 0 1 58 0c0 20 3 30 11 38z',
    detail: 'M69 109a12 12 0 0 0 22 0M80 33v-8',
    badge: BADGES.check,
  },
  money: {
    outline: 'M44 26h72v94l-12-8-12 8-12-8-12 8-12-8-12 8z',
    detail: 'M68 48l12 16 12-16M80 64v26M68 67h24M68 78h24',
    badge: BADGES.plus,
  },
  error: {
    outline: 'M52 102a22 22 0 0 1-3-44 31 31 0 0 1 60 2 21 21 0 0 1 0 42z',
    detail: 'M71 68l18 18M89 68l-18 18',
    badge: BADGES.exclamation,
  },
  lock: {
    outline:
      'M52 62h56a8 8 0 0 1 8 8v38a8 8 0 0 1-8 8H52a8 8 0 0 1-8-8V70a8 8 0 0 1 8-8z',
    detail: 'M59 62V47a21 21 0 0 1 42 0v15M80 82v14',
    badge: null,
  },
};

export type IllustrationName = keyof typeof DRAWINGS;

export function Illustration({
  name,
  width = 160,
}: {
  name: IllustrationName;
  width?: number;
}) {
  const colors = useThemeColors();
  const { outline, detail, badge } = DRAWINGS[name];
  return (
    <Svg
      aria-hidden
      width={width}
      height={(width * 140) / 160}
      viewBox="0 0 160 140"
    >
      <Circle cx={80} cy={70} r={68} fill={colors['info-surface']} />
      <G
        fill="none"
        stroke={colors['chart-blue']}
        strokeWidth={3}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d={outline} fill={colors.card} />
        <Path d={detail} />
        {badge && (
          <>
            <Circle
              cx={128}
              cy={40}
              r={17}
              fill={colors.primary}
              stroke="none"
            />
            <Path d={badge} stroke={colors['primary-foreground']} />
          </>
        )}
      </G>
    </Svg>
  );
}
