import { useTranslation } from 'react-i18next';
import { FileUpIcon } from '../../../components/icons';
import { MenuRow, RowsCard } from '../../../components/ui';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

interface Props {
  sensorId: string;
}

export function ImportReadingsRow({ sensorId }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  return (
    <RowsCard>
      <MenuRow
        opens
        icon={FileUpIcon}
        label={t('imports.readings.title')}
        detail={t('imports.readings.menuDetail')}
        onPress={() => navigation.navigate('ReadingImport', { sensorId })}
      />
    </RowsCard>
  );
}
