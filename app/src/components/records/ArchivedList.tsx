import type { ComponentProps } from 'react';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { ListScreen } from '../ui';
import { nothingArchived } from './nothingArchived';

type Props<Item> = Omit<ComponentProps<typeof ListScreen<Item>>, 'onBack' | 'empty'>;

/** The screen behind the archive button of a list. */
export function ArchivedList<Item>(props: Props<Item>) {
  const { goBack } = useAppNavigation();
  return <ListScreen {...props} onBack={goBack} empty={nothingArchived()} />;
}
