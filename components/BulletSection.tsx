import type { ReactElement } from 'react';
import { BulletList } from './BulletList';
import { Card } from './Card';
import { Section } from './Section';

interface BulletSectionProps {
  title: string;
  items: readonly string[];
}

export function BulletSection({ title, items }: BulletSectionProps): ReactElement {
  return (
    <Section title={title}>
      <Card padding={16}>
        <BulletList items={items} />
      </Card>
    </Section>
  );
}
