import { useTranslation } from 'react-i18next';
import { TriangleAlertIcon } from '../../../components/icons';
import { Button, FooterBar, Footnote } from '../../../components/ui';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

interface Props {
  assetId: string;
  assetName: string;
  note?: string;
}

export function ReportFooter({ assetId, assetName, note }: Props) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  return (
    <FooterBar note={!!note && <Footnote>{note}</Footnote>}>
      <Button
        grow={1}
        variant="quiet"
        icon={TriangleAlertIcon}
        label={t('problems.report')}
        onPress={() => navigate('ReportProblem', { assetId, assetName })}
      />
    </FooterBar>
  );
}
