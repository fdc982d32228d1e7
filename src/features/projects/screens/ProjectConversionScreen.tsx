import { useQuery } from '@tanstack/react-query';
import { QueryScreen } from '../../../shared/components/QueryScreen';
import { formatArea } from '../../../shared/domain/decimals';
import { joinDetails } from '../../../shared/domain/text';
import type { Schemas } from '../../../shared/infrastructure/api/types';
import type { ScreenProps } from '../../../shared/navigation/types';
import { getCustomerQuery } from '../../../shared/queries/customers';
import { Avatar } from '../../../shared/ui/Avatar';
import { Button } from '../../../shared/ui/Button';
import { FooterBar } from '../../../shared/ui/FooterBar';
import { ListRow } from '../../../shared/ui/ListRow';
import { RowGroup } from '../../../shared/ui/RowGroup';
import { Screen } from '../../../shared/ui/Screen';
import { StackHeader } from '../../../shared/ui/StackHeader';
import { Text } from '../../../shared/ui/Text';
import { ProjectFields } from '../components/ProjectFields';
import { useConversionForm } from '../hooks/useConversionForm';
import { useProjectText } from '../locales';

export function ProjectConversionScreen({
  route,
}: ScreenProps<'ProjectConversion'>) {
  const t = useProjectText();
  const query = useQuery(getCustomerQuery(route.params.customerId));
  return (
    <QueryScreen query={query} title={t('form.convertTitle')}>
      {customer => <ConversionForm customer={customer} />}
    </QueryScreen>
  );
}

function ConversionForm({ customer }: { customer: Schemas['Customer'] }) {
  const t = useProjectText();
  const { control, submit } = useConversionForm(customer);
  return (
    <Screen
      header={<StackHeader title={t('form.convertTitle')} />}
      footer={
        <FooterBar>
          <Button label={t('form.convert')} onPress={submit} />
        </FooterBar>
      }
    >
      <RowGroup>
        <ListRow
          leading={<Avatar name={customer.name} />}
          title={customer.name}
          subtitle={joinDetails(
            customer.address,
            customer.areaM2 && formatArea(customer.areaM2),
          )}
        />
      </RowGroup>
      <ProjectFields control={control} />
      <Text variant="metadata" color="muted-foreground">
        {t('form.teamHint')}
      </Text>
    </Screen>
  );
}
