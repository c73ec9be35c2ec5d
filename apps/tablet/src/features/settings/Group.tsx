import type { ReactNode } from 'react';
import { Card } from '../../ui/Card';
import { Text } from '../../ui/Text';

export function Group({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Card>
      <Text variant="heading" level={2}>
        {title}
      </Text>
      {children}
    </Card>
  );
}
