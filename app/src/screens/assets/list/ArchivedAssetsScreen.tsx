import { useTranslation } from 'react-i18next';
import { nothingArchived } from '../../../components/records';
import { ListScreen } from '../../../components/ui';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useSiteTree } from './useSiteTree';

export function ArchivedAssetsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <ListScreen
      {...useSiteTree({ archived: true })}
      title={t('assets.archived')}
      onBack={navigation.goBack}
      empty={nothingArchived()}
    />
  );
}
