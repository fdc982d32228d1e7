import clsx from 'clsx';
import { View } from 'react-native';
import { StackHeader } from '../../../shared/ui/StackHeader';
import type { TargetName } from '../domain/targets';
import { useImportText } from '../locales';

const STEPS = ['file', 'columns', 'preview'] as const;

interface Props {
  target: TargetName;
  step: (typeof STEPS)[number];
}

export function StepHeader({ target, step }: Props) {
  const t = useImportText();
  const stepIndex = STEPS.indexOf(step);
  return (
    <>
      <StackHeader
        title={t(`titles.${target}`)}
        subtitle={t('stepOf', {
          number: stepIndex + 1,
          total: STEPS.length,
          name: t(`steps.${step}`),
        })}
      />
      <View aria-hidden className="flex-row gap-1.5 px-5 pb-3">
        {STEPS.map((name, index) => (
          <View
            key={name}
            className={clsx(
              'h-1 flex-1 rounded-full',
              index <= stepIndex ? 'bg-chart-blue' : 'bg-border',
            )}
          />
        ))}
      </View>
    </>
  );
}
