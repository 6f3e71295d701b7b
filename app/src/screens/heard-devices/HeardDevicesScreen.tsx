import { useTranslation } from 'react-i18next';
import { useHeardDevices } from '../../api/heardDevices';
import { KeyRoundIcon, RadioIcon } from '../../components/icons';
import { CardBones, Counts, ListScreen, useListControls } from '../../components/ui';
import { useAppNavigation } from '../../navigation/useAppNavigation';
import { HeardCard } from './components/HeardCard';

export function HeardDevicesScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const controls = useListControls();
  const list = useHeardDevices({ q: controls.q });
  const count = list.data?.total ?? 0;

  return (
    <ListScreen
      title={t('heardDevices.title')}
      onBack={navigation.goBack}
      controls={controls}
      searchPlaceholder={t('heardDevices.search')}
      summary={
        count > 0 && (
          <Counts phrases={[t('heardDevices.waiting', { count }), t('heardDevices.advice')]} />
        )
      }
      list={list}
      bones={<CardBones height={135} />}
      keyOf={useHeardDevices.idOf}
      renderItem={device => <HeardCard device={device} />}
      empty={{
        icon: RadioIcon,
        title: t('heardDevices.emptyTitle'),
        message: t('heardDevices.emptyMessage'),
        action: {
          icon: KeyRoundIcon,
          label: t('ingestKeys.title'),
          onPress: () => navigation.navigate('IngestKeys'),
        },
      }}
    />
  );
}
