import clsx from 'clsx';
import { View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Illustration, type IllustrationName } from './Illustration';
import { Text } from './Text';

export interface EmptyStateProps {
  illustration: IllustrationName;
  title: string;
  message?: string;
  /** The first is primary and the others secondary. Falsy entries are skipped. */
  actions?: readonly (ButtonProps | false | null | undefined)[];
  /** A smaller version for a section or a sheet. */
  isCompact?: boolean;
}

export function EmptyState({
  illustration,
  title,
  message,
  actions = [],
  isCompact = false,
}: EmptyStateProps) {
  const buttons = actions.flatMap(action => action || []);
  return (
    <View
      className={clsx(
        'items-center justify-center gap-2',
        isCompact ? 'py-4' : 'grow py-8',
      )}
    >
      <Illustration name={illustration} width={isCompact ? 104 : 160} />
      <Text
        role="heading"
        variant={isCompact ? 'heading' : 'figure'}
        className="mt-1 px-3 text-center"
      >
        {title}
      </Text>
      {message ? (
        <Text color="muted-foreground" className="px-5 text-center">
          {message}
        </Text>
      ) : null}
      {buttons.length > 0 && (
        <View className="mt-3 w-full max-w-80 gap-3">
          {buttons.map((button, index) => (
            <Button
              key={button.label}
              variant={index === 0 ? 'primary' : 'secondary'}
              {...button}
            />
          ))}
        </View>
      )}
    </View>
  );
}
