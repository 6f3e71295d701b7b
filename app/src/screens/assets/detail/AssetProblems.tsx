import { useTranslation } from 'react-i18next';
import { PendingMark } from '../../../components/records';
import { Card, Row, Titles } from '../../../components/ui';
import { useAppSelector } from '../../../redux/hooks';
import { problemReport } from '../../../redux/queue/kinds/problemReport';

interface Props {
  assetId: string;
}

/** The problem reports that have yet to become orders. */
export function AssetProblems({ assetId }: Props) {
  const { t } = useTranslation();
  return useAppSelector(problemReport.selectPending)
    .filter(({ payload }) => payload.asset.id === assetId)
    .map(({ id, payload }) => (
      <Card key={id}>
        <Row>
          <Titles variant="value" title={payload.problem.title} subtitle={t('problems.one')} />
          <PendingMark />
        </Row>
      </Card>
    ));
}
