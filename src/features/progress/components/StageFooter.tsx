import Camera from 'lucide-react-native/icons/camera';
import { Button } from '../../../shared/ui/Button';
import { FooterBar } from '../../../shared/ui/FooterBar';
import type { Stage } from '../domain/stage';
import type { StageActions } from '../hooks/useStageActions';
import { useProgressText } from '../locales';

interface Props {
  stage: Stage;
  actions: StageActions;
}

export function StageFooter({ stage, actions }: Props) {
  const t = useProgressText();
  const isPending = stage.state === 'pending';
  return (
    <FooterBar>
      {stage.state === 'active' && (
        <Button
          variant="secondary"
          label={t('completion.action')}
          onPress={() => actions.openSheet('completion', stage)}
        />
      )}
      <Button
        variant={isPending ? 'secondary' : 'primary'}
        icon={Camera}
        label={t('siteLog.action')}
        onPress={() => actions.openSiteLogForm(stage)}
      />
      {isPending && (
        <Button
          label={t('start.action')}
          onPress={() => actions.requestStart(stage)}
        />
      )}
    </FooterBar>
  );
}
