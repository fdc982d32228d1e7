import { View, ScrollView } from 'react-native';
import { useCommonText } from '../../../shared/locales';
import { Chip } from '../../../shared/ui/Chip';
import { PROJECT_STAGES } from '../domain/project';
import type { ProjectListFilter } from '../hooks/useProjectList';
import { useProjectText } from '../locales';

interface Props {
  filter: ProjectListFilter;
  onChange: (filter: ProjectListFilter) => void;
}

/** "Mine" and one stage can be selected together. */
export function ProjectFilterChips({ filter, onChange }: Props) {
  const t = useProjectText();
  const tCommon = useCommonText();
  const { isMine, stage } = filter;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
    >
      <View className="flex-row gap-2 px-5">
        <Chip
          role="checkbox"
          label={tCommon('all')}
          isSelected={!isMine && !stage}
          onPress={() => onChange({ isMine: false })}
        />
        <Chip
          role="checkbox"
          label={t('list.mine')}
          isSelected={isMine}
          onPress={() => onChange({ stage, isMine: !isMine })}
        />
        {PROJECT_STAGES.map(value => (
          <Chip
            key={value}
            role="checkbox"
            label={tCommon(`projectStages.${value}`)}
            isSelected={value === stage}
            onPress={() =>
              onChange({ isMine, stage: value === stage ? undefined : value })
            }
          />
        ))}
      </View>
    </ScrollView>
  );
}
