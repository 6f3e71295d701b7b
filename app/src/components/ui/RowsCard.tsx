import type { ReactNode } from 'react';
import { Card } from './Card';
import { Divided } from './Divided';

interface Props {
  children: ReactNode;
}

/** A card whose children are rows with a rule between them. */
export function RowsCard({ children }: Props) {
  return (
    <Card rows>
      <Divided>{children}</Divided>
    </Card>
  );
}
