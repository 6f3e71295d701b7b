import { useTranslation } from 'react-i18next';
import { FileUpIcon } from '../../../components/icons';
import { MenuRow } from '../../../components/ui';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

interface Props {
  sensorId: string;
}

export function ImportReadingsRow({ sensorId }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <MenuRow
      opens
      icon={FileUpIcon}
      label={t('imports.readings.title')}
      detail={t('imports.readings.menuDetail')}
      onPress={() => navigation.navigate('ReadingImport', { sensorId })}
    />
  );
}
