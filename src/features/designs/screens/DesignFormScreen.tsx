import { useQuery } from '@tanstack/react-query';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import { joinDetails } from '../../../shared/domain/text';
import type { ScreenProps } from '../../../shared/navigation/types';
import { getDesignQuery } from '../../../shared/queries/designs';
import { Button } from '../../../shared/ui/Button';
import { FooterBar } from '../../../shared/ui/FooterBar';
import { FormTextField } from '../../../shared/ui/form/FormTextField';
import { Screen } from '../../../shared/ui/Screen';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { DesignFilesField } from '../components/DesignFilesField';
import { PreviousComment } from '../components/PreviousComment';
import type { Design } from '../domain/design';
import { useDesignForm } from '../hooks/useDesignForm';
import { useDesignText } from '../locales';

export function DesignFormScreen({
  route: { params },
}: ScreenProps<'DesignForm'>) {
  return 'designId' in params ? (
    <ExistingDesignForm designId={params.designId} />
  ) : (
    <DesignForm projectId={params.projectId} />
  );
}

function ExistingDesignForm({ designId }: { designId: string }) {
  const t = useDesignText();
  const query = useQuery(getDesignQuery(designId));
  return (
    <QueryScreen query={query} title={t('form.editTitle')}>
      {draft => <DesignForm projectId={draft.projectId} draft={draft} />}
    </QueryScreen>
  );
}

function DesignForm({
  projectId,
  draft,
}: {
  projectId: string;
  draft?: Design;
}) {
  const t = useDesignText();
  const { control, submit, uploads, files, filesError, removeFile } =
    useDesignForm(projectId, draft);
  return (
    <Screen
      header={
        <StackHeader
          title={t(draft ? 'form.editTitle' : 'form.createTitle')}
          subtitle={
            draft && joinDetails(`v${draft.version}`, draft.projectName)
          }
        />
      }
      footer={
        <FooterBar>
          <Button
            label={t('form.save')}
            isDisabled={uploads.uploads.length > 0}
            onPress={submit}
          />
        </FooterBar>
      }
    >
      {draft && <PreviousComment design={draft} />}
      <FormTextField
        control={control}
        name="title"
        label={t('fields.title')}
        placeholder={t('form.titlePlaceholder')}
        autoFocus={!draft}
      />
      <DesignFilesField
        files={files}
        uploads={uploads}
        error={filesError}
        onRemove={removeFile}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('fields.note')}
        placeholder={t('form.notePlaceholder')}
        multiline
      />
    </Screen>
  );
}
