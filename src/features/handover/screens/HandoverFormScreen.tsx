import { useQuery } from '@tanstack/react-query';
import { useController } from 'react-hook-form';
import { QueryContent } from '../../../shared/components/QueryContent';
import { joinDetails } from '../../../shared/domain/text';
import type { ScreenProps } from '../../../shared/navigation/types';
import { HANDOVER_TERMS_QUERY } from '../../../shared/queries/handover';
import { getProjectQuery } from '../../../shared/queries/projects';
import { Button } from '../../../shared/ui/Button';
import { FooterBar } from '../../../shared/ui/FooterBar';
import { FormTextField } from '../../../shared/ui/form/FormTextField';
import { Notice } from '../../../shared/ui/Notice';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { Screen } from '../../../shared/ui/Screen';
import { SignaturePad } from '../../../shared/ui/SignaturePad';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { Text } from '../../../shared/ui/Text';
import { WarrantyRow } from '../components/WarrantyRow';
import { useHandoverForm } from '../hooks/useHandoverForm';
import { useHandoverText } from '../locales';

export function HandoverFormScreen({ route }: ScreenProps<'HandoverForm'>) {
  const t = useHandoverText();
  const { projectId } = route.params;
  const { data: project } = useQuery(getProjectQuery(projectId));
  const termsQuery = useQuery(HANDOVER_TERMS_QUERY);
  const { control, submit } = useHandoverForm(projectId);
  const signature = useController({ control, name: 'customerSignature' });
  const count = project?.status.unresolvedDefectCount ?? 0;

  return (
    <Screen
      header={<StackHeader title={t('form.title')} subtitle={project?.name} />}
      footer={
        <FooterBar>
          <Button label={t('form.submit')} onPress={submit} />
        </FooterBar>
      }
    >
      {count > 0 ? (
        <Notice tone="warning" message={t('unverifiedDefects', { count })} />
      ) : (
        <Text>{t('form.statement')}</Text>
      )}
      <QueryContent query={termsQuery}>
        {terms => (
          <RowGroup>
            <WarrantyRow category="general" endDate={terms.warrantyEndsOn} />
            <WarrantyRow
              category="waterproofing"
              endDate={terms.waterproofingWarrantyEndsOn}
            />
          </RowGroup>
        )}
      </QueryContent>
      <SignaturePad
        label={joinDetails(t('form.signature'), project?.customer.name)}
        strokes={signature.field.value}
        onChange={signature.field.onChange}
        error={signature.fieldState.error?.message}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('form.note')}
        placeholder={t('form.notePlaceholder')}
        multiline
      />
    </Screen>
  );
}
