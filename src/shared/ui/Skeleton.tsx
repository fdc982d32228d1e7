import clsx from 'clsx';
import { View } from 'react-native';
import { Card } from './Card';
import { useUiText } from './locales';
import { RowGroup } from './RowGroup';

function Bar({ className }: { className: string }) {
  return <View className={clsx('rounded-full bg-border/70', className)} />;
}

function RowShapes({ count }: { count: number }) {
  return (
    <RowGroup>
      {Array.from({ length: count }, (_value, index) => (
        <View key={index} className="flex-row items-center gap-3 px-4 py-3">
          <Bar className="h-10 w-10" />
          <View className="flex-1 gap-2">
            <Bar className={index % 2 ? 'h-3 w-2/5' : 'h-3 w-3/5'} />
            <Bar className="h-2.5 w-4/5" />
          </View>
          <Bar className="h-5 w-14" />
        </View>
      ))}
    </RowGroup>
  );
}

function CardShape() {
  return (
    <Card className="gap-3">
      <View className="flex-row justify-between">
        <Bar className="h-4 w-1/2" />
        <Bar className="h-5 w-20" />
      </View>
      <Bar className="h-2.5 w-1/3" />
      <Bar className="mt-3 h-2 w-full" />
      <Bar className="h-2.5 w-2/5" />
    </Card>
  );
}

interface Props {
  shape?: 'list' | 'cards' | 'detail';
  /** The number of rows or cards. */
  count?: number;
}

export function Skeleton({
  shape = 'list',
  count = shape === 'list' ? 6 : 3,
}: Props) {
  const t = useUiText();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      className="gap-3"
    >
      {shape === 'detail' && (
        <>
          <CardShape />
          <Bar className="mt-2 h-2.5 w-20" />
        </>
      )}
      {shape === 'cards' ? (
        Array.from({ length: count }, (_value, index) => (
          <CardShape key={index} />
        ))
      ) : (
        <RowShapes count={count} />
      )}
    </View>
  );
}
