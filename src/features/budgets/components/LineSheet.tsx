import { useMemo } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { FormSheet } from '../../../shared/components/FormSheet';
import { listCategories } from '../../../shared/domain/categories';
import { useCommonText } from '../../../shared/locales';
import { FormSuggestionField } from '../../../shared/pickers/prices/FormSuggestionField';
import { FormUnitField } from '../../../shared/pickers/prices/FormUnitField';
import { FormTextField } from '../../../shared/ui/form/FormTextField';
import { Notice } from '../../../shared/ui/Notice';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { SwitchRow } from '../../../shared/ui/SwitchRow';
import type { Budget, BudgetLine } from '../domain/budget';
import { useLineForm } from '../hooks/useLineForm';
import { useBudgetText } from '../locales';
import { LinePreview } from './LinePreview';
import { LineQuantityFields } from './LineQuantityFields';

interface Props {
  draft: Budget;
  /** The line as it was when the sheet opened. */
  line: BudgetLine;
  isNew?: boolean;
  onClose: () => void;
}

/** Mount it to open it. Typing renders only the sheet; the draft changes on Done. */
export function LineSheet({ draft, line, isNew = false, onClose }: Props) {
  const t = useBudgetText();
  const tCommon = useCommonText();
  const { control, isDirty, applyLine, deleteLine } = useLineForm(
    draft,
    line,
    isNew,
    onClose,
  );
  const { field: ownerSupplied } = useController({
    control,
    name: 'isOwnerSupplied',
  });
  const categories = useMemo(() => listCategories(draft.lines), [draft.lines]);
  const nameField = (
    <FormTextField control={control} name="name" label={t('line.name')} />
  );
  return (
    <FormSheet
      title={isNew ? t('add.custom') : line.name}
      onClose={onClose}
      header={<LinePreview control={control} line={line} property={draft} />}
      isDirty={isDirty}
      submitLabel={isNew ? tCommon('add') : t('done')}
      onSubmit={applyLine}
      onDelete={isNew ? undefined : deleteLine}
    >
      {line.isRoomDeleted && (
        <Notice
          tone="warning"
          message={t('line.roomDeletedHelp', { room: line.groupName })}
        />
      )}
      {isNew && nameField}
      <LineQuantityFields control={control} rooms={draft.rooms} />
      <SectionLabel title={t('line.details')} />
      {!isNew && nameField}
      <FormUnitField control={control} name="unit" />
      <FormSuggestionField
        control={control}
        name="category"
        label={t('line.category')}
        suggestions={categories}
      />
      <FormTextField
        control={control}
        name="note"
        label={t('line.note')}
        multiline
      />
      <View className="-mx-4">
        <SwitchRow
          title={t('line.ownerSupplied')}
          subtitle={t('line.ownerSuppliedHint')}
          value={ownerSupplied.value}
          onChange={ownerSupplied.onChange}
        />
      </View>
    </FormSheet>
  );
}
