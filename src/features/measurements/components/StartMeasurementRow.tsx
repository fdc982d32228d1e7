import Ruler from 'lucide-react-native/icons/ruler';
import { IconTile } from '../../../shared/ui/IconTile';
import { ListRow } from '../../../shared/ui/ListRow';
import { useMeasurementText } from '../locales';

export function StartMeasurementRow({
  hasDraft,
  onPress,
}: {
  hasDraft: boolean;
  onPress: () => void;
}) {
  const t = useMeasurementText();
  const title = t(hasDraft ? 'section.continue' : 'section.start');
  return (
    <ListRow
      title={title}
      accessibilityLabel={title}
      subtitle={t(hasDraft ? 'section.continueHint' : 'section.startHint')}
      leading={<IconTile icon={Ruler} tone={hasDraft ? 'warning' : 'teal'} />}
      onPress={onPress}
    />
  );
}
