import { useNavigation } from '@react-navigation/native';
import { useErrorToast } from '../../../shared/errors/useErrorToast';
import { Button } from '../../../shared/ui/Button';
import { FooterBar } from '../../../shared/ui/FooterBar';
import type { Customer } from '../domain/customer';
import type { NextStep } from '../domain/nextStep';
import { useCustomerActions } from '../hooks/useCustomerActions';
import { useCustomerText } from '../locales';

interface Props {
  customer: Customer;
  step: NextStep;
}

export function NextStepFooter({ customer, step }: Props) {
  const t = useCustomerText();
  const navigation = useNavigation();
  const showError = useErrorToast();
  const { changeStatus, convertToProject } = useCustomerActions(customer);
  const customerId = customer.id;

  function performStep() {
    switch (step.kind) {
      case 'bookVisit':
        return navigation.navigate('VisitForm', { customerId });
      case 'followUp':
        return navigation.navigate('FollowUpForm', { customerId });
      case 'convert':
        return convertToProject();
      case 'reopen':
        return changeStatus('contacted').catch(showError);
      case 'openProject':
        return navigation.navigate('ProjectDetail', {
          projectId: step.projectId,
        });
    }
  }

  return (
    <FooterBar>
      <Button
        label={t(`nextSteps.${step.kind}`)}
        variant={step.kind === 'reopen' ? 'secondary' : 'primary'}
        onPress={performStep}
      />
    </FooterBar>
  );
}
