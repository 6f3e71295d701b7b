import { skipToken } from '@reduxjs/toolkit/query/react';
import { recordKinds } from '@domain/api/imports';
import { useTranslation } from 'react-i18next';
import { useHeardDevices } from '../../../api/heardDevices';
import {
  ArchiveIcon,
  FileUpIcon,
  type IconGlyph,
  KeyRoundIcon,
  MapPinIcon,
  QrCodeIcon,
  RadioIcon,
  ThermometerIcon,
  WorkflowIcon,
  WrenchIcon,
} from '../../../components/icons';
import { ExportButton } from '../../../components/records';
import { Divided, MenuRow, Sheet } from '../../../components/ui';
import { useCan } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/useAppNavigation';

export type MenuName = 'add' | 'more';

interface Props {
  menu: MenuName | null;
  /** The list's search, which narrows the labels and the export. */
  q?: string;
  onClose: () => void;
}

type Entry = [icon: IconGlyph, label: string, open: () => void, detail?: string];

export function AssetsMenu({ menu, q, onClose }: Props) {
  const { t } = useTranslation();
  const { navigate } = useAppNavigation();
  const canManage = useCan('manageAssets');
  const count = useHeardDevices(menu && canManage ? {} : skipToken).data?.total;
  const heard: Entry = [
    RadioIcon,
    t('heardDevices.title'),
    () => navigate('HeardDevices'),
    count ? t('heardDevices.waiting', { count }) : t('heardDevices.purpose'),
  ];

  const entries: Record<MenuName, Entry[]> = {
    add: [
      [MapPinIcon, t('assets.add.site'), () => navigate('SiteForm'), t('assets.add.siteDetail')],
      [WrenchIcon, t('assets.add.asset'), () => navigate('AssetForm'), t('assets.add.assetDetail')],
      [
        ThermometerIcon,
        t('assets.add.sensor'),
        () => navigate('SensorForm'),
        t('assets.add.sensorDetail'),
      ],
      ...recordKinds.map((kind): Entry => [
        FileUpIcon,
        t(`imports.${kind}.title`),
        () => navigate('RecordImport', { kind }),
        t(`imports.${kind}.menuDetail`),
      ]),
      heard,
    ],
    more: [
      heard,
      [KeyRoundIcon, t('ingestKeys.title'), () => navigate('IngestKeys')],
      [WorkflowIcon, t('sensors.uncovered'), () => navigate('SensorList', { which: 'uncovered' })],
      [ArchiveIcon, t('assets.archived'), () => navigate('ArchivedAssets')],
      [ArchiveIcon, t('sensors.archived'), () => navigate('SensorList', { which: 'archived' })],
    ],
  };

  const shown = canManage ? entries[menu ?? 'add'] : [];
  const labels: Entry = [QrCodeIcon, t('labels.title'), () => navigate('Labels', { q })];

  return (
    <Sheet
      visible={menu !== null}
      title={t(menu === 'add' ? 'common.add' : 'assets.title')}
      onClose={onClose}
    >
      <Divided>
        {menu === 'more' && (
          <ExportButton
            inMenu
            label={t('exporting.assets')}
            title={t('exporting.assetsFile')}
            path="/exports/assets.csv"
            query={{ q }}
          />
        )}
        {(menu === 'more' ? [labels, ...shown] : shown).map(([icon, label, open, detail]) => (
          <MenuRow
            opens
            key={label}
            icon={icon}
            label={label}
            detail={detail}
            onPress={() => {
              onClose();
              open();
            }}
          />
        ))}
      </Divided>
    </Sheet>
  );
}
