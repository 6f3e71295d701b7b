import { useTranslation } from 'react-i18next';
import { IconButton, TextLink } from '../../../components/ui';
import { useIsCramped } from '../../../hooks/useIsCramped';
import { ACTION_ICONS } from '../actionIcons';

interface Props {
  onPress: () => void;
}

export function MarkAllRead({ onPress }: Props) {
  const { t } = useTranslation();
  const label = t('notifications.markAllRead');
  return useIsCramped() ? (
    <IconButton icon={ACTION_ICONS.read} label={label} onPress={onPress} />
  ) : (
    <TextLink label={label} onPress={onPress} />
  );
}
