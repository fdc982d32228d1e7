import Upload from 'lucide-react-native/icons/upload';
import { View } from 'react-native';
import { getErrorMessage } from '../../../shared/errors/errorMessages';
import { Button } from '../../../shared/ui/Button';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { FooterBar } from '../../../shared/ui/FooterBar';
import { Notice } from '../../../shared/ui/Notice';
import { Screen } from '../../../shared/ui/Screen';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import type { TargetName } from '../domain/targets';
import type { UploadFailure } from '../hooks/useSpreadsheetUpload';
import { useImportText } from '../locales';
import { ExampleTable } from './ExampleTable';
import { StepHeader } from './StepHeader';

interface Props {
  target: TargetName;
  failure?: UploadFailure;
  onChooseFile: () => unknown;
}

export function FileStep({ target, failure, onChooseFile }: Props) {
  const t = useImportText();
  return (
    <Screen
      header={<StepHeader target={target} step="file" />}
      footer={
        <FooterBar>
          <Button
            icon={Upload}
            label={t('file.choose')}
            onPress={onChooseFile}
          />
        </FooterBar>
      }
    >
      {failure && (
        <Notice
          tone="destructive"
          title={t('file.failed', { name: failure.fileName })}
          message={getErrorMessage(failure.error)}
        />
      )}
      <View>
        <EmptyState
          isCompact
          illustration="document"
          title={t('file.heading')}
          message={t('file.formats')}
        />
      </View>
      <SectionLabel title={t('file.example')} />
      <ExampleTable text={t(`examples.${target}`)} />
      <Notice tone="info" message={t(`file.notes.${target}`)} />
    </Screen>
  );
}
