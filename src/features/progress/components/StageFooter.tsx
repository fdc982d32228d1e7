import Camera from 'lucide-react-native/icons/camera';
import { Button } from '../../../shared/ui/Button';
import { FooterBar } from '../../../shared/ui/FooterBar';
import { findStartableNextStage, type StageContext } from '../domain/stage';
import type { StageActions } from '../hooks/useStageActions';
import { useProgressText } from '../locales';

interface Props {
  context: StageContext;
  actions: StageActions;
}

export function StageFooter({ context, actions }: Props) {
  const t = useProgressText();
  const { stage } = context;
  const nextStage = findStartableNextStage(context);
  const stageToStart = stage.state === 'pending' ? stage : nextStage;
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
        variant={stageToStart ? 'secondary' : 'primary'}
        icon={Camera}
        label={t('siteLog.action')}
        onPress={() => actions.openSiteLogForm(stage)}
      />
      {stageToStart && (
        <Button
          label={t(nextStage ? 'start.next' : 'start.action')}
          onPress={() => actions.requestStart(stageToStart)}
        />
      )}
    </FooterBar>
  );
}
