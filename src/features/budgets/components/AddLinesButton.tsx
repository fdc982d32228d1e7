import Plus from 'lucide-react-native/icons/plus';
import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { ActionSheet } from '../../../shared/ui/ActionSheet';
import { Button } from '../../../shared/ui/Button';
import { IconButton } from '../../../shared/ui/IconButton';
import type { Budget } from '../domain/budget';
import { useIsCompact } from '../hooks/useIsCompact';
import { useLineSources } from '../hooks/useLineSources';
import { useBudgetText } from '../locales';

export function AddLinesButton({ draft }: { draft: Budget }) {
  const t = useBudgetText();
  const menu = useDisclosure();
  const { sources, sourceSheets } = useLineSources(draft);
  const isCompact = useIsCompact();
  const action = { icon: Plus, label: t('add.title'), onPress: menu.open };
  return (
    <>
      {isCompact ? (
        <IconButton {...action} variant="tinted" />
      ) : (
        <Button {...action} variant="text" />
      )}
      <ActionSheet
        {...menu.props}
        title={t('add.title')}
        actions={Object.values(sources)}
      />
      {sourceSheets}
    </>
  );
}
