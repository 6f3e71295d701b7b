import { useTranslation } from 'react-i18next';
import { Footnote } from '../../../components/ui';
import { formatNumber } from '../../../utils';

interface Props {
  count: number;
}

export function MoreRows({ count }: Props) {
  const { t } = useTranslation();
  return count > 0 && <Footnote>{t('imports.moreRows', { amount: formatNumber(count) })}</Footnote>;
}
