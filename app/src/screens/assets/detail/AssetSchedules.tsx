import type { Asset } from '@domain/api/assets';
import { useTranslation } from 'react-i18next';
import { useSchedules } from '../../../api/schedules';
import { CalendarClockIcon, PlusIcon } from '../../../components/icons';
import { ListCard, MenuRow, SectionHeader, TextLink } from '../../../components/ui';
import { useTime } from '../../../hooks/useTime';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { describeNext } from '../../../utils';

interface Props {
  asset: Asset;
}

export function AssetSchedules({ asset }: Props) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const time = useTime(asset.timeZone);
  const list = useSchedules({ assetId: [asset.id], limit: 5 });
  const add = () => navigation.push('ScheduleForm', { assetId: asset.id });

  return (
    <>
      <SectionHeader
        title={t('schedules.title')}
        action={<TextLink icon={PlusIcon} label={t('schedules.add')} onPress={add} />}
      />
      <ListCard list={list} emptyMessage={t('schedules.noneOnAsset')}>
        {list.items.map(schedule => (
          <MenuRow
            opens
            key={schedule.id}
            icon={CalendarClockIcon}
            label={schedule.title}
            detail={describeNext(schedule, time)}
            onPress={() => navigation.push('ScheduleDetail', { id: schedule.id })}
          />
        ))}
        {list.hasMore && <TextLink label={t('common.showMore')} onPress={list.loadMore} />}
      </ListCard>
    </>
  );
}
