import type { Control } from 'react-hook-form';
import { FormStaffField } from '../../../shared/pickers/FormStaffField';
import { FormNumberField } from '../../../shared/ui/form/FormNumberField';
import { FormTextField } from '../../../shared/ui/form/FormTextField';
import { Notice } from '../../../shared/ui/Notice';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import type {
  ProjectFormOutput,
  ProjectFormValues,
} from '../domain/projectForm';
import { useProjectText } from '../locales';

interface Props {
  control: Control<ProjectFormValues, unknown, ProjectFormOutput>;
  hasSignedContract?: boolean;
}

export function ProjectFields({ control, hasSignedContract = false }: Props) {
  const t = useProjectText();
  return (
    <>
      <FormTextField control={control} name="name" label={t('form.name')} />
      {hasSignedContract ? (
        <Notice message={t('form.contractAmountLocked')} />
      ) : (
        <FormNumberField
          control={control}
          name="contractAmount"
          label={t('form.contractAmount')}
          hint={t('form.contractAmountHint')}
          unit="¥"
        />
      )}
      <SectionLabel title={t('detail.team')} />
      <FormStaffField
        control={control}
        name="designerId"
        role="designer"
        isClearable
      />
      <FormStaffField control={control} name="pmId" role="pm" isClearable />
    </>
  );
}
