import type { Control } from 'react-hook-form';
import { Avatar } from '../../../shared/ui/Avatar';
import { Card } from '../../../shared/ui/Card';
import { EmptyState } from '../../../shared/ui/EmptyState';
import { FigureRow } from '../../../shared/ui/FigureRow';
import { FormSelectField } from '../../../shared/ui/form/FormSelectField';
import { Notice } from '../../../shared/ui/Notice';
import { Text } from '../../../shared/ui/Text';
import {
  REPLACEMENTS,
  type AssignmentCounts,
  type User,
} from '../domain/staff';
import { useSettingsText } from '../locales';

interface Props {
  colleagues: readonly User[];
  counts: AssignmentCounts;
  control: Control<
    Record<(typeof REPLACEMENTS)[number]['name'], string | null>
  >;
}

/** One card for each kind of work that the user has, with a picker of who takes it over. */
export function ReplacementCards({ colleagues, counts, control }: Props) {
  const t = useSettingsText();
  const replacements = REPLACEMENTS.filter(({ countNames }) =>
    countNames.some(countName => counts[countName] > 0),
  );

  if (replacements.length === 0) {
    return (
      <EmptyState
        illustration="done"
        title={t('offboarding.noOpenWork')}
        message={t('offboarding.noOpenWorkMessage')}
      />
    );
  }
  return replacements.map(({ name, roles, countNames }) => {
    const options = colleagues
      .filter(colleague => roles.some(role => colleague.roles.includes(role)))
      .map(({ id, displayName }) => ({
        value: id,
        label: displayName,
        leading: <Avatar name={displayName} />,
      }));
    return (
      <Card key={name} className="gap-3">
        <Text role="heading" variant="heading">
          {t(`offboarding.workTitles.${name}`)}
        </Text>
        <FigureRow
          isInset
          figures={countNames.map(countName => ({
            label: t(`offboarding.counts.${countName}`),
            value: counts[countName],
          }))}
        />
        {options.length === 0 ? (
          <Notice tone="neutral" message={t('offboarding.nobody')} />
        ) : (
          <FormSelectField
            control={control}
            name={name}
            label={t(`offboarding.replacements.${name}`)}
            placeholder={t('offboarding.keep')}
            options={options}
            isClearable
          />
        )}
      </Card>
    );
  });
}
