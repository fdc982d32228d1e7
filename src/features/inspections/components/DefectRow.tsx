import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { DueDateBadge } from '../../../shared/repairs/DueDateBadge';
import { ListRow } from '../../../shared/ui/ListRow';
import type { Answer } from '../domain/checklist';
import { isUnresolved, type Defect } from '../domain/inspections';
import { AnnotatedPhoto } from './AnnotatedPhoto';
import { DefectStateBadge } from './badges';

interface Props extends Partial<Pick<Answer, 'photo' | 'annotation'>> {
  title: string;
  subtitle: string | undefined;
  /** Undefined for a failed item that has not reached the server. */
  defect: Pick<Defect, 'id' | 'state' | 'dueDate'> | undefined;
}

export function FailureRow({ photo, annotation, defect, ...rowProps }: Props) {
  const navigation = useNavigation();
  return (
    <ListRow
      {...rowProps}
      leading={
        <View className="h-16 w-16 overflow-hidden rounded-control bg-muted">
          {photo && (
            <AnnotatedPhoto
              variant="thumbnail"
              photo={photo}
              annotation={annotation}
            />
          )}
        </View>
      }
      hasChevron={false}
      onPress={
        defect &&
        (() => navigation.navigate('DefectDetail', { defectId: defect.id }))
      }
    >
      {defect && (
        <View className="flex-row flex-wrap gap-1.5 pt-1">
          <DefectStateBadge state={defect.state} />
          {isUnresolved(defect) && <DueDateBadge dueDate={defect.dueDate} />}
        </View>
      )}
    </ListRow>
  );
}

export function DefectRow({
  defect,
  subtitle,
}: {
  defect: Defect;
  subtitle: string;
}) {
  return (
    <FailureRow
      title={defect.itemText}
      subtitle={subtitle}
      photo={defect.photo}
      annotation={defect.annotation}
      defect={defect}
    />
  );
}
