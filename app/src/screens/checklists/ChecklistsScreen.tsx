import type { Checklist } from '@domain/api/checklists';
import { useTranslation } from 'react-i18next';
import { useChecklists } from '../../api/checklists';
import { ChevronRightIcon, Icon, ListChecksIcon } from '../../components/icons';
import {
  Card,
  CardBones,
  Divider,
  IconTile,
  ListScreen,
  Row,
  Text,
  Titles,
  useListControls,
} from '../../components/ui';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { joinFacts } from '../../utils';

export function ChecklistsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const controls = useListControls<'archived'>();
  const list = useChecklists({ q: controls.q, archived: controls.values('archived').length > 0 });

  return (
    <ListScreen
      title={t('checklists.title')}
      controls={controls}
      searchPlaceholder={t('checklists.search')}
      filters={[{ key: 'archived', label: t('checklists.archived') }]}
      list={list}
      keyOf={checklist => checklist.id}
      renderItem={checklist => <ChecklistCard checklist={checklist} />}
      bones={<CardBones height={116} />}
      empty={{
        icon: ListChecksIcon,
        title: t('checklists.emptyTitle'),
        message: t('checklists.emptyMessage'),
      }}
      add={{ label: t('checklists.add'), onPress: () => navigation.navigate('ChecklistForm') }}
    />
  );
}

function ChecklistCard({ checklist: { id, name, steps, archivedAt } }: { checklist: Checklist }) {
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
