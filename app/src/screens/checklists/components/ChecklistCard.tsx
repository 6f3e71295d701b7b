import type { Checklist } from '@domain/api/checklists';
import { useTranslation } from 'react-i18next';
import { ChevronRightIcon, Icon, ListChecksIcon } from '../../../components/icons';
import { Card, Divider, IconTile, Row, Text, Titles } from '../../../components/ui';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { joinFacts } from '../../../utils';

export function ChecklistCard({
  checklist: { id, name, steps, archivedAt },
}: {
  checklist: Checklist;
}) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const counts = joinFacts(
    t('checklists.steps', { count: steps.length }),
    t('checklists.required', { count: steps.filter(step => step.required).length }),
  );

  return (
    <Card onPress={() => navigation.navigate('ChecklistForm', { id })}>
      <Row gap="md">
        <IconTile icon={ListChecksIcon} tone={archivedAt ? 'muted' : 'brand'} size={44} />
        <Titles title={name} subtitle={counts} />
        <Icon icon={ChevronRightIcon} color="muted" size={18} />
      </Row>
      <Divider />
      <Text variant="meta" color="secondary" numberOfLines={1}>
        {joinFacts(...steps.map(step => step.label))}
      </Text>
    </Card>
  );
}
