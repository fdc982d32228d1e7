import { useNavigation } from '@react-navigation/native';
import { RECORD_APPEARANCE } from '../../../shared/components/recordAppearance';
import { IconTile } from '../../../shared/ui/IconTile';
import { ListRow } from '../../../shared/ui/ListRow';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import type { Stage } from '../domain/stage';
import { useProgressText } from '../locales';
import { InspectionBadge } from './stageBadges';

/** The stage's latest inspection and unverified defects. Renders nothing before an inspection. */
export function StageQualityRows({
  stage: { latestInspection, unresolvedDefects },
}: {
  stage: Stage;
}) {
  const t = useProgressText();
  const navigation = useNavigation();
  if (!latestInspection) {
    return null;
  }
  return (
    <>
      <SectionLabel title={t('stage.quality')} />
      <RowGroup>
        <ListRow
          leading={<IconTile {...RECORD_APPEARANCE.inspection} />}
          title={t('stage.latestInspection')}
          trailing={<InspectionBadge inspection={latestInspection} />}
          onPress={() =>
            navigation.navigate('InspectionDetail', {
              inspectionId: latestInspection.id,
            })
          }
        />
        {unresolvedDefects.map(({ id, itemText }) => (
          <ListRow
            key={id}
            leading={<IconTile {...RECORD_APPEARANCE.defect} />}
            title={itemText}
            subtitle={t('stage.unverifiedDefect')}
            onPress={() =>
              navigation.navigate('DefectDetail', { defectId: id })
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
