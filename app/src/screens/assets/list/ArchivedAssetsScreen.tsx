import { useTranslation } from 'react-i18next';
import { ArchivedList } from '../../../components/records';
import { useSiteTree } from './useSiteTree';

export function ArchivedAssetsScreen() {
  const { t } = useTranslation();
  return <ArchivedList {...useSiteTree({ archived: true })} title={t('assets.archived')} />;
}
