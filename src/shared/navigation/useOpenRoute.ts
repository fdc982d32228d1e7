import { CommonActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import type { Route } from './getRecordRoute';

/** Returns a function that navigates to a route that was chosen at run time. */
export function useOpenRoute(): (route: Route | undefined) => void {
  const navigation = useNavigation();
  return useCallback(
    route =>
      route &&
      navigation.dispatch(CommonActions.navigate(route.name, route.params)),
    [navigation],
  );
}
