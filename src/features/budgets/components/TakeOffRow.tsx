import clsx from 'clsx';
import { View } from 'react-native';
import type { Schemas } from '../../../shared/infrastructure/api/types';
import { SectionLabel } from '../../../shared/ui/SectionLabel';
import { StatusBadge } from '../../../shared/ui/StatusBadge';
import { Text } from '../../../shared/ui/Text';
import { formatQuantity } from '../domain/lineText';
import { useLineText } from '../hooks/useLineText';
import { useBudgetText } from '../locales';
import { NameWithFigure } from './NameWithFigure';

interface Props {
  item: Schemas['TakeOffItem'];
  /** Another item has the same name and a different note. */
  isNoteShown: boolean;
  isFirstInCategory: boolean;
  isLastInCategory: boolean;
}

export function TakeOffRow({
  item,
  isNoteShown,
  isFirstInCategory,
  isLastInCategory,
}: Props) {
  const t = useBudgetText();
  const { formatLocation } = useLineText();
  return (
    <View className={clsx('gap-3', isLastInCategory && 'pb-3')}>
      {isFirstInCategory && (
        <SectionLabel title={item.category || t('otherCategory')} />
      )}
      <View
        className={clsx(
          'gap-1 border-x border-b border-border bg-card px-4 py-3',
          isFirstInCategory && 'rounded-t-card border-t',
          isLastInCategory && 'rounded-b-card',
        )}
      >
        <NameWithFigure
          name={item.name}
          figure={formatQuantity(item.qty, item.unit)}
        />
        {isNoteShown && item.note !== '' && (
          <Text variant="metadata">{item.note}</Text>
        )}
        <View className="flex-row flex-wrap gap-x-3">
          {item.lines.map((line, index) => (
            <Text key={index} variant="metadata" color="muted-foreground">
              {formatLocation(line)} {formatQuantity(line.qty, item.unit)}
            </Text>
          ))}
        </View>
        {item.isOwnerSupplied && (
          <StatusBadge label={t('line.ownerSupplied')} tone="violet" />
        )}
      </View>
    </View>
  );
}
