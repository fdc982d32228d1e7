import { useNavigation } from '@react-navigation/native';
import type { ComponentProps } from 'react';
import { getErrorMessage } from '../errors/errorMessages';
import {
  hasErrorCode,
  isInaccessibleError,
} from '../infrastructure/api/ApiError';
import { useCommonText } from '../locales';
import { ErrorState } from '../ui/ErrorState';
import { Skeleton } from '../ui/Skeleton';

export interface QueryState<Data> {
  data: Data | undefined;
  error: Error | null;
  refetch: () => unknown;
}

export type SkeletonShape = ComponentProps<typeof Skeleton>['shape'];

/** Returns the data to show. Cached data survives a failed refetch, unless the record is gone. */
export function getVisibleData<Data>({
  data,
  error,
}: QueryState<Data>): Data | undefined {
  return isInaccessibleError(error) ? undefined : data;
}

interface Props {
  query: QueryState<unknown>;
  skeleton?: SkeletonShape;
  isCompact?: boolean;
}

/** The loading, error, gone or forbidden state of a query that has no data to show. */
export function QueryFallback({
  query: { error, refetch },
  skeleton,
  isCompact,
}: Props) {
  const t = useCommonText();
  const navigation = useNavigation();
  if (!error) {
    return <Skeleton shape={skeleton} />;
  }
  if (isInaccessibleError(error)) {
    const isForbidden = hasErrorCode(error, 'forbidden');
    return (
      <ErrorState
        isCompact={isCompact}
        illustration={isForbidden ? 'lock' : 'search'}
        title={getErrorMessage(error)}
        message={t(isForbidden ? 'forbiddenHint' : 'goneHint')}
        action={{ label: t('goBack'), onPress: () => navigation.goBack() }}
      />
    );
  }
  return (
    <ErrorState
      isCompact={isCompact}
      title={t('loadFailed')}
      message={getErrorMessage(error)}
      onRetry={() => refetch()}
    />
  );
}
