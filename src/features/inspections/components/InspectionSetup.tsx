import { useNavigation } from '@react-navigation/native';
import { QueryContent } from '../../../shared/components/QueryContent';
import { joinDetails } from '../../../shared/domain/text';
import { useIsAllowed } from '../../../shared/infrastructure/session/useSession';
import type { InspectionFormParams } from '../../../shared/navigation/routes/inspections';
import { ProjectField } from '../../../shared/pickers/ProjectField';
import { Button } from '../../../shared/ui/Button';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { FieldFrame } from '../../../shared/ui/FieldFrame';
import { FooterBar } from '../../../shared/ui/FooterBar';
import { Notice } from '../../../shared/ui/Notice';
import { RadioRow } from '../../../shared/ui/RadioRow';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { Screen } from '../../../shared/ui/Screen';
import { SelectField } from '../../../shared/ui/SelectField';
import { StackHeader } from '../../../shared/ui/StackHeader';
import type { ChecklistTemplate, InspectionDraft } from '../domain/checklist';
import { useInspectionSetup } from '../hooks/useInspectionSetup';
import { useInspectionText } from '../locales';

interface Props {
  params: InspectionFormParams;
  onStart: (draft: InspectionDraft) => void;
}

export function InspectionSetup({ params, onStart }: Props) {
  const t = useInspectionText();
  const setup = useInspectionSetup(params, onStart);
  const { storedDraft, stageFieldProps } = setup;
  return (
    <Screen
      header={<StackHeader title={t('list.add')} />}
      footer={
        <FooterBar>
          <Button
            label={t(storedDraft ? 'setup.continue' : 'setup.start')}
            onPress={setup.startInspection}
          />
        </FooterBar>
      }
    >
      <ProjectField {...setup.projectFieldProps} />
      {storedDraft ? (
        <Notice
          message={t('setup.unfinished', { name: storedDraft.templateName })}
        />
      ) : (
        <>
          {stageFieldProps.options.length > 0 && (
            <SelectField
              label={t('stage')}
              placeholder={t('wholeProject')}
              {...stageFieldProps}
            />
          )}
          <FieldFrame label={t('setup.checklist')}>
            {/* Under the list, the error would be off screen. */}
            {setup.isTemplateMissing && (
              <Notice tone="destructive" message={t('setup.chooseTemplate')} />
            )}
            <QueryContent query={setup.templatesQuery}>
              {({ items }) => (
                <TemplateRows
                  templates={items}
                  selectedId={setup.templateId}
                  onSelect={setup.selectTemplate}
                />
              )}
            </QueryContent>
          </FieldFrame>
        </>
      )}
    </Screen>
  );
}

interface TemplateRowsProps {
  templates: ChecklistTemplate[];
  selectedId: string | undefined;
  onSelect: (templateId: string) => void;
}

function TemplateRows({ templates, selectedId, onSelect }: TemplateRowsProps) {
  const t = useInspectionText();
  const navigation = useNavigation();
  const canManageCatalog = useIsAllowed('manage_catalog');

  function describeTemplate({ items }: ChecklistTemplate) {
    const count = items.filter(item => item.isCritical).length;
    return joinDetails(
      t('setup.itemCount', { count: items.length }),
      count > 0 && t('setup.criticalCount', { count }),
    );
  }

  if (templates.length === 0) {
    return (
      <EmptyState
        isCompact
        illustration="clipboard"
        title={t('setup.noTemplates')}
        message={t('setup.noTemplatesMessage')}
        actions={[
          canManageCatalog && {
            label: t('setup.openTemplates'),
            onPress: () => navigation.navigate('ChecklistTemplates'),
          },
        ]}
      />
    );
  }
  return (
    <RowGroup>
      {templates.map(template => (
        <RadioRow
          key={template.id}
          title={template.name}
          subtitle={describeTemplate(template)}
          value={template.id === selectedId}
          onChange={() => onSelect(template.id)}
        />
      ))}
    </RowGroup>
  );
}
