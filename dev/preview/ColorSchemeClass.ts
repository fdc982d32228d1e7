import { colorScheme, useColorScheme } from 'nativewind';
import { useLayoutEffect } from 'react';

function updateDarkClass(): void {
  const isDark = colorScheme.get() === 'dark';
  document.documentElement.classList.toggle('dark', isDark);
}

/**
 * Keeps the document's `dark` class equal to NativeWind's resolved scheme. In a browser,
 * NativeWind starts as "light", and removes the class on "system" even if the system is dark.
 */
export function ColorSchemeClass() {
  const { colorScheme: resolvedScheme } = useColorScheme();

  useLayoutEffect(() => {
    colorScheme.set('system');
    const observer = new MutationObserver(updateDarkClass);
    observer.observe(document.documentElement, { attributeFilter: ['class'] });
    return () => observer.disconnect();
  }, []);

  useLayoutEffect(updateDarkClass, [resolvedScheme]);

  return null;
}
