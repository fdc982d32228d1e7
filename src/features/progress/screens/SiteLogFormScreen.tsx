import { QueryScreen } from '../../../shared/components/QueryScreen';
import { joinDetails } from '../../../shared/domain/text';
import { FormPhotoField } from '../../../shared/media/FormPhotoField';
import type { ScreenProps } from '../../../shared/navigation/types';
import { Button } from '../../../shared/ui/Button';
import { FooterBar } from '../../../shared/ui/FooterBar';
import { FormChoiceChips } from '../../../shared/ui/form/FormChoiceChips';
import { FormTextField } from '../../../shared/ui/form/FormTextField';
import { Screen } from '../../../shared/ui/Screen';
import { StackHeader } from '../../../shared/ui/StackHeader';
import type { StageContext } from '../domain/stage';
import { MAX_SITE_LOG_PHOTOS } from '../domain/stageForms';
import { useSiteLogForm } from '../hooks/useSiteLogForm';
import { useStageQuery } from '../hooks/useStageQuery';
import { useProgressText } from '../locales';

export function SiteLogFormScreen({
  route: { params },
}: ScreenProps<'SiteLogForm'>) {
  const t = useProgressText();
  const query = useStageQuery(params.stageId, params.projectId);
  return (
    <QueryScreen query={query} title={t('siteLog.title')}>
      {context => (
        <SiteLogForm context={context} siteLogId={params.siteLogId} />
      )}
    </QueryScreen>
  );
}

function SiteLogForm({
  context,
  siteLogId,
}: {
  context: StageContext;
  siteLogId?: string;
}) {
  const t = useProgressText();
  const { control, submit } = useSiteLogForm(context, siteLogId);
  const { roomNames } = context.project;
  return (
    <Screen
      header={
        <StackHeader
          title={t('siteLog.title')}
          subtitle={joinDetails(context.project.name, context.stage.name)}
        />
      }
      footer={
        <FooterBar>
          <Button label={t('siteLog.submit')} onPress={submit} />
        </FooterBar>
      }
    >
      <FormPhotoField
        control={control}
        name="photos"
        label={t('siteLog.photos')}
        hint={t('siteLog.photosHint')}
        maxCount={MAX_SITE_LOG_PHOTOS}
      />
      <FormTextField
        control={control}
        name="text"
        label={t('siteLog.text')}
        placeholder={t('siteLog.placeholder')}
        multiline
      />
      {roomNames.length > 0 && (
        <FormChoiceChips
          control={control}
          name="roomName"
          label={t('siteLog.room')}
          options={[
            { value: '', label: t('siteLog.wholeHome') },
            ...roomNames.map(name => ({ value: name, label: name })),
          ]}
        />
      )}
    </Screen>
  );
}
