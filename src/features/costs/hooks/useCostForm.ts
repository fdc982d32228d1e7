import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { listCategories } from '../../../shared/domain/categories';
import { formatMoney } from '../../../shared/domain/decimals';
import { useBaseVersion } from '../../../shared/forms/useBaseVersion';
import { useNewRecordId } from '../../../shared/forms/useNewRecordId';
import { useSchemaForm } from '../../../shared/forms/useSchemaForm';
import { useCompanyDates } from '../../../shared/hooks/useCompanyDates';
import { useDeletion } from '../../../shared/hooks/useDeletion';
import { useApiWrite } from '../../../shared/infrastructure/query/useApiWrite';
import { useMediaUpload } from '../../../shared/media/useMediaUpload';
import { useDiscardGuard } from '../../../shared/ui/useDiscardGuard';
import { costSchema } from '../domain/forms';
import { getCostSummaryQuery } from '../domain/queries';
import type { Cost } from '../domain/types';
import { useCostText } from '../locales';

/** Changes `cost`, or records one if it is undefined. */
export function useCostForm(projectId: string, cost?: Cost) {
  const t = useCostText();
  const navigation = useNavigation();
  const write = useApiWrite();
  const confirmDeletion = useDeletion();
  const { uploadPhoto } = useMediaUpload();
  const id = useNewRecordId();
  const sendEdit = useBaseVersion(cost);
  const { today } = useCompanyDates();
  const { data: summary } = useQuery(getCostSummaryQuery(projectId));
  const { form, control, createSubmitHandler } = useSchemaForm(costSchema, {
    kind: cost?.kind ?? 'material',
    amount: cost?.amount ?? '',
    incurredOn: cost?.incurredOn ?? today,
    category: cost?.category ?? '',
    payee: cost?.payee ?? '',
    note: cost?.note ?? '',
    photos: cost?.receipt ? [cost.receipt] : [],
  });
  const { allowLeave } = useDiscardGuard(form.formState.isDirty);

  const submit = createSubmitHandler(async ({ photos, ...values }) => {
    const [receipt = null] = await Promise.all(photos.map(uploadPhoto));
    const body = { ...values, receipt };
    if (cost) {
      await sendEdit(cost, body, edit =>
        write(['cost'], api =>
          api.PATCH('/costs/{cost_id}', {
            params: { path: { cost_id: cost.id } },
            body: edit,
          }),
        ),
      );
    } else {
      await write(['cost'], api =>
        api.POST('/costs', { body: { ...body, id, projectId } }),
      );
    }
    allowLeave();
    navigation.goBack();
  });

  function deleteCost({ id: costId, amount, payee }: Cost) {
    return confirmDeletion(
      { title: t('deleteTitle', { amount: formatMoney(amount), payee }) },
      async () => {
        await write(['cost'], api =>
          api.DELETE('/costs/{cost_id}', {
            params: { path: { cost_id: costId } },
          }),
        );
        allowLeave();
      },
    );
  }

  return {
    control,
    projectName: summary?.projectName,
    categories: listCategories(summary?.categories ?? []),
    submit,
    deleteCost,
  };
}
