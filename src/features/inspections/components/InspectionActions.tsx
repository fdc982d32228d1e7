import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Send from 'lucide-react-native/icons/send';
import { View } from 'react-native';
import {
  isProjectActionAvailable,
  type Project,
} from '../../../shared/domain/projects';
import { Button } from '../../../shared/ui/Button';
import { useInspectionText } from '../locales';

/** Renders nothing for a user who can neither inspect `project` nor request an inspection. */
export function InspectionActions({ project }: { project: Project }) {
  const t = useInspectionText();
  const navigation = useNavigation();
  const params = { projectId: project.id };
  const canInspect = isProjectActionAvailable(project, 'inspect');
  const canRequest = isProjectActionAvailable(project, 'request_inspection');
  if (!canInspect && !canRequest) {
    return null;
  }
  return (
    <View className="flex-row flex-wrap gap-2">
      {canInspect && (
        <Button
          icon={Plus}
          label={t('list.add')}
          className="grow"
          onPress={() => navigation.navigate('InspectionForm', params)}
        />
      )}
      {canRequest && (
        <Button
          variant={canInspect ? 'secondary' : 'primary'}
          icon={Send}
          label={t('request.add')}
          className="grow"
          onPress={() => navigation.navigate('InspectionRequestForm', params)}
        />
      )}
    </View>
  );
}
