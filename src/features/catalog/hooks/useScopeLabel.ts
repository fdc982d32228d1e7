import { useCommonText } from '../../../shared/locales';
import type { EditedLine } from '../domain/budgetTemplates';
import { useCatalogText } from '../locales';

/** Returns a function that names the rooms to which a budget template's line applies. */
export function useScopeLabel() {
  const t = useCatalogText();
  const tCommon = useCommonText();
  return function getScopeLabel(scope: EditedLine['scope']): string {
    return scope === 'home' || scope === 'other'
      ? t(`scopes.${scope}`)
      : tCommon(`roomTypes.${scope}`);
  };
}
