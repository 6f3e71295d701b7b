import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/ui';
import { formatNumber } from '../../../utils';

interface Props {
  count: number;
}

export function MoreRows({ count }: Props) {
  const { t } = useTranslation();
  return (
    count > 0 && (
      <Text variant="meta" color="secondary" align="center">
        {t('imports.moreRows', { amount: formatNumber(count) })}
      </Text>
    )
  );
}
