import type { ReactNode } from 'react';
import type { Loaded } from '../../api/results';
import { CardBones } from './CardBones';
import { DetailHeader } from './DetailHeader';
import { ErrorState } from './ErrorState';
import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';
import { Skeleton } from './Skeleton';

interface Props {
  title: string;
  query: Pick<Loaded<unknown>, 'error' | 'refresh'>;
  /** The bones of the screen. */
  children?: ReactNode;
}

/** A pushed screen whose record is still loading, or failed to. */
export function Unloaded({ title, query, children }: Props) {
  return (
    <Screen>
      <DetailHeader title={title} />
      <ScrollBody>
        {query.error ? (
          <ErrorState error={query.error} onRetry={query.refresh} />
        ) : (
          <Skeleton count={children ? 1 : 3}>{children ?? <CardBones height={140} />}</Skeleton>
        )}
      </ScrollBody>
    </Screen>
  );
}
