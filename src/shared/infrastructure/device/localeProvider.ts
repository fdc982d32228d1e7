import { getLocales } from 'react-native-localize';
import type { LocaleProvider } from '../../ports/system';

export function createLocaleProvider(): LocaleProvider {
  return {
    getLanguageCodes: () => getLocales().map(locale => locale.languageCode),
  };
}
