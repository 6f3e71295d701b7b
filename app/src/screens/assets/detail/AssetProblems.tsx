import type { Asset } from '@domain/api/assets';
import { useTranslation } from 'react-i18next';
import { TriangleAlertIcon } from '../../../components/icons';
import { PendingMark } from '../../../components/records';
import { Button, Card, Row, Titles } from '../../../components/ui';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { useAppSelector } from '../../../redux/hooks';
import { problemReport } from '../../../redux/queue/kinds/problemReport';

interface Props {
  asset: Pick<Asset, 'id' | 'name' | 'archivedAt'>;
}

/** The way to report a problem, and the reports that have yet to become orders. */
export function AssetProblems({ asset: { id, name, archivedAt } }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const pending = useAppSelector(problemReport.selectPending);

  return (
    <>
      {!archivedAt && (
        <Button
          size="small"
          variant="glass"
          icon={TriangleAlertIcon}
          label={t('problems.report')}
          onPress={() => navigation.navigate('ReportProblem', { assetId: id, assetName: name })}
        />
      )}
      {pending
        .filter(item => item.payload.asset.id === id)
        .map(item => (
          <Card key={item.id}>
            <Row>
              <Titles
                variant="value"
                title={item.payload.problem.title}
                subtitle={t('problems.one')}
              />
              <PendingMark />
            </Row>
          </Card>
        ))}
    </>
  );
}
