import { useNavigation } from '@react-navigation/native';
import type { FieldValues } from 'react-hook-form';
import type { z } from 'zod';
import { pickDirtyValues } from '../../../shared/forms/pickDirtyValues';
import { useBaseVersion } from '../../../shared/forms/useBaseVersion';
import { useSchemaForm } from '../../../shared/forms/useSchemaForm';
import type { Schemas } from '../../../shared/infrastructure/api/types';
import { useApiWrite } from '../../../shared/infrastructure/query/useApiWrite';
import { useMembership } from '../../../shared/infrastructure/session/useSession';
import { useCommonText } from '../../../shared/locales';
import type { Photo } from '../../../shared/media/photo';
import { useMediaUpload } from '../../../shared/media/useMediaUpload';
import { useDiscardGuard } from '../../../shared/ui/useDiscardGuard';
import { useToast } from '../../../shared/ui/useToast';

type CompanyChanges = Omit<Schemas['CompanyUpdate'], 'updatedAt' | 'logo'> & {
  logo?: Photo | null;
};

/** A form for some of the company's settings. It saves the changed ones and closes. */
export function useCompanyForm<Input extends FieldValues>(
  schema: z.ZodType<CompanyChanges, Input>,
  getValues: (company: Schemas['Company']) => NoInfer<Input>,
) {
  const tCommon = useCommonText();
  const navigation = useNavigation();
  const write = useApiWrite();
  const showToast = useToast();
  const { uploadPhoto } = useMediaUpload();
  const { company } = useMembership();
  const { form, control, createSubmitHandler } = useSchemaForm(
    schema,
    getValues(company),
  );
  const { isDirty, dirtyFields } = form.formState;
  const sendEdit = useBaseVersion(company);
  const { allowLeave } = useDiscardGuard(isDirty);

  const submit = createSubmitHandler(async values => {
    const { logo, ...changes } = pickDirtyValues(
      values,
      dirtyFields as FieldValues,
    );
    const logoChange =
      logo === undefined ? {} : { logo: logo && (await uploadPhoto(logo)) };
    await sendEdit(company, { ...changes, ...logoChange }, body =>
      write(['company'], api => api.PATCH('/company', { body })),
    );
    showToast({ message: tCommon('saved'), tone: 'success' });
    allowLeave();
    navigation.goBack();
  });

  return { control, submit };
}
