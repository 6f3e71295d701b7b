import type { Report } from '@domain/api/reports';
import { Children, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Card, Row, Text, TextLink, Titles } from '../../../components/ui';
import { spacing } from '../../../theme';

export interface CardProps {
  report: Report;
}

interface Props {
  topic:
    | 'flow'
    | 'backlog'
    | 'punctuality'
    | 'compliance'
    | 'planning'
    | 'times'
    | 'members'
    | 'assets'
    | 'rules';
  /** The headline number, beside the title. */
  figure?: string;
  children: ReactNode;
}

const ROWS_AT_FIRST = 5;

export function ReportCard({ topic, figure, children }: Props) {
  const { t } = useTranslation();
  const [shown, setShown] = useState(ROWS_AT_FIRST);
  const rows = Children.toArray(children);

  return (
    <Card style={styles.card}>
      <Row accessible role="heading">
        <Titles title={t(`reports.${topic}.title`)} subtitle={t(`reports.${topic}.subtitle`)} />
        {!!figure && <Text variant="numeral">{figure}</Text>}
      </Row>
      <View style={styles.rows}>
        {rows.slice(0, shown)}
        {rows.length === 0 && <Text color="secondary">{t('reports.none')}</Text>}
        {rows.length > shown && (
          <TextLink
            label={t('reports.showAll', { count: rows.length })}
            onPress={() => setShown(Infinity)}
          />
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md - 2 },
  rows: { gap: spacing.xs },
});
