import Ruler from 'lucide-react-native/icons/ruler';
import { View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';
import { IconTile } from '../../../shared/ui/IconTile';
import { ListRow } from '../../../shared/ui/ListRow';
import { StatusBadge } from '../../../shared/ui/StatusBadge';
import { Text } from '../../../shared/ui/Text';
import { useThemeColors } from '../../../shared/ui/theme/useThemeColors';
import { formatDimensions } from '../domain/lengths';
import type { RoomDraft } from '../domain/roomDraft';
import { evaluateRoom, type FloorPlan } from '../domain/roomEvaluation';
import { createSketchLayout, formatPolygonPoints } from '../domain/sketch';
import { useMeasurementText } from '../locales';

const THUMBNAIL_SIZE = 40;
const OUTLINE_SIZE = 34;

export function RoomRow({
  draft,
  onPress,
}: {
  draft: RoomDraft;
  onPress: () => void;
}) {
  const t = useMeasurementText();
  const { room, figures } = evaluateRoom(draft);
  if (!room) {
    return (
      <ListRow
        title={draft.name}
        leading={<IconTile icon={Ruler} tone="warning" />}
        trailing={<StatusBadge label={t('room.incomplete')} tone="warning" />}
        onPress={onPress}
      />
    );
  }
  return (
    <ListRow
      title={draft.name}
      subtitle={formatDimensions(room.lengthM, room.widthM)}
      leading={<RoomThumbnail plan={room} />}
      trailing={
        <>
          <Text weight="semibold">{`${figures.floor} m²`}</Text>
          {draft.photos.length > 0 && (
            <Text variant="metadata" color="muted-foreground">
              {t('photoCount', { count: draft.photos.length })}
            </Text>
          )}
        </>
      }
      onPress={onPress}
    />
  );
}

function RoomThumbnail({ plan }: { plan: FloorPlan }) {
  const colors = useThemeColors();
  const { outline, extent, width } = createSketchLayout(
    plan,
    OUTLINE_SIZE,
    OUTLINE_SIZE,
  );
  const origin = [extent, width]
    .map(size => (size - THUMBNAIL_SIZE) / 2)
    .join(' ');
  return (
    <View aria-hidden>
      <Svg
        width={THUMBNAIL_SIZE}
        height={THUMBNAIL_SIZE}
        viewBox={`${origin} ${THUMBNAIL_SIZE} ${THUMBNAIL_SIZE}`}
      >
        <Polygon
          points={formatPolygonPoints(outline)}
          fill={colors['info-surface']}
          stroke={colors.info}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
}
