import { Card } from '../../../shared/ui/Card';
import { Text } from '../../../shared/ui/Text';

export function NoItemsCard({ message }: { message: string }) {
  return (
    <Card>
      <Text color="muted-foreground" className="py-4 text-center">
        {message}
      </Text>
    </Card>
  );
}
