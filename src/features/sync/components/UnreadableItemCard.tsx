import { Button } from '../../../shared/ui/Button';
import { Card } from '../../../shared/ui/Card';
import { Notice } from '../../../shared/ui/Notice';
import { useSyncActions } from '../hooks/useSyncActions';
import { useSyncScreenText } from '../locales';

export function UnreadableItemCard({ id }: { id: string }) {
  const t = useSyncScreenText();
  const { discardItem } = useSyncActions();
  return (
    <Card className="gap-3">
      <Notice
        tone="destructive"
        title={t('unreadable.title')}
        message={t('unreadable.message')}
      />
      <Button
        variant="destructive"
        label={t('discard')}
        onPress={() => discardItem(id, t('unreadable.title'))}
      />
    </Card>
  );
}
