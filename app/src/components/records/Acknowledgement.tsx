import { useTranslation } from 'react-i18next';
import { useAcknowledgeAlert } from '../../api/alerts';
import { CheckCheckIcon, EyeIcon } from '../icons';
import { attempt, IconText, TextLink } from '../ui';

interface Props {
  alert: { id: string; acknowledgedByName: string | null };
}

/** Who has acknowledged an alert, or the control that does. */
export function Acknowledgement({ alert }: Props) {
  const { t } = useTranslation();
  const [acknowledge, { isSaving }] = useAcknowledgeAlert();

  if (alert.acknowledgedByName === null) {
    return (
      <TextLink
        icon={EyeIcon}
        label={t('alerts.acknowledge')}
        disabled={isSaving}
        onPress={() => attempt(() => acknowledge(alert.id))}
      />
    );
  }
  return (
    <IconText icon={CheckCheckIcon} color="success">
      {t('alerts.acknowledgedBy', { name: alert.acknowledgedByName })}
    </IconText>
  );
}
