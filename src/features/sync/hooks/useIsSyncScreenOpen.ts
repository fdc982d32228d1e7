import { NavigationContainerRefContext } from '@react-navigation/native';
import { useContext, useEffect, useState } from 'react';

/** For the banner, which is outside every navigator and so cannot use `useRoute`. */
export function useIsSyncScreenOpen(): boolean {
  const container = useContext(NavigationContainerRefContext);
  const [isOpen, setIsOpen] = useState(false);
  useEffect(
    () =>
      container?.addListener('state', () =>
        setIsOpen(container.getCurrentRoute()?.name === 'Sync'),
      ),
    [container],
  );
  return isOpen;
}
