import { useDisclosure } from '../hooks/useDisclosure';
import { PickerField, type PickerFieldBaseProps } from '../ui/PickerField';
import { usePickerText } from './locales';
import { ProjectSheet, type PickedProject } from './ProjectSheet';

interface Props extends Partial<PickerFieldBaseProps> {
  value: Pick<PickedProject, 'name'> | null;
  onChange: (project: PickedProject) => void;
}

export function ProjectField({ value, onChange, label, ...fieldProps }: Props) {
  const t = usePickerText();
  const sheet = useDisclosure();
  return (
    <PickerField
      {...fieldProps}
      label={label ?? t('project.label')}
      valueText={value?.name}
      onPress={sheet.open}
    >
      <ProjectSheet {...sheet.props} title={label} onSelect={onChange} />
    </PickerField>
  );
}
