import type { ReactNode } from 'react';
import type { Paged } from '../../../api/results';
import { Card } from '../Card';
import { CardBones } from '../CardBones';
import { ErrorState } from '../ErrorState';
import { RowsCard } from '../RowsCard';
import { Skeleton } from '../Skeleton';
import { Text } from '../Text';

interface Props {
  list: Paged<unknown>;
  emptyMessage: string;
  children: ReactNode;
}

/** A card of a list's rows, or of the reason that it has none. */
export function ListCard({ list, emptyMessage, children }: Props) {
  if (list.error) {
    return (
      <Card>
        <ErrorState compact error={list.error} onRetry={list.refresh} />
      </Card>
    );
  }
  if (list.isLoading) {
    return (
      <Skeleton count={1}>
        <CardBones />
      </Skeleton>
    );
  }
  return list.items.length > 0 ? (
    <RowsCard>{children}</RowsCard>
  ) : (
    <Card>
      <Text color="secondary">{emptyMessage}</Text>
    </Card>
  );
}
