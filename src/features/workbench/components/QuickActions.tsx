import { useDisclosure } from '../../../shared/hooks/useDisclosure';
import { ActionSheet, type SheetAction } from '../../../shared/ui/ActionSheet';
import { QuickActionButton } from '../../../shared/ui/QuickActionButton';
import { useWorkbenchText } from '../locales';

/** The floating button. It performs a single action directly, and offers several in a sheet. */
export function QuickActions({ actions }: { actions: readonly SheetAction[] }) {
  const t = useWorkbenchText();
  const sheet = useDisclosure();
  if (actions.length === 1) {
    return <QuickActionButton {...actions[0]} />;
  }
  return (
    <>
      <QuickActionButton label={t('quickActions.title')} onPress={sheet.open} />
      <ActionSheet
        {...sheet.props}
        title={t('quickActions.title')}
        actions={actions}
      />
    </>
  );
}
