import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Building2Icon, EllipsisIcon, FileUpIcon, PlusIcon } from '../../../components/icons';
import { ConnectionPill, Counts, IconButton, ListScreen } from '../../../components/ui';
import { useIsCramped } from '../../../hooks/useIsCramped';
import { useCan } from '../../../hooks/useSession';
import { useAppNavigation } from '../../../navigation/useAppNavigation';
import { AssetsMenu, type MenuName } from './AssetsMenu';
import { useSiteTree } from './useSiteTree';

export function AssetsScreen() {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canManage = useCan('manageAssets');
  const isCramped = useIsCramped();
  const [menu, setMenu] = useState<MenuName | null>(null);
  const { counts, ...tree } = useSiteTree();
  const importAssets = {
    icon: FileUpIcon,
    label: t('imports.assets.title'),
    onPress: () => navigation.navigate('RecordImport', { kind: 'assets' }),
  };
  const addSite = {
    icon: PlusIcon,
    label: t('assets.add.site'),
    onPress: () => navigation.navigate('SiteForm'),
  };

  return (
    <>
      <ListScreen
        {...tree}
        title={t('assets.title')}
        actions={
          <>
            {!isCramped && <ConnectionPill />}
            <IconButton
              icon={EllipsisIcon}
              label={t('common.moreActions')}
              onPress={() => setMenu('more')}
            />
          </>
        }
        summary={
          tree.list.items.length > 0 &&
          counts && (
            <Counts
              phrases={[
                counts.sensors > 0 && t('assets.sensorCount', { count: counts.sensors }),
                counts.pastThreshold > 0 && {
                  alarm: t('assets.pastThreshold', { count: counts.pastThreshold }),
                },
                counts.offline > 0 && t('assets.offline', { count: counts.offline }),
              ]}
            />
          )
        }
        empty={{
          icon: Building2Icon,
          title: t('assets.emptyTitle'),
          message: t(canManage ? 'assets.emptyMessage' : 'assets.emptyForOthers'),
          ...(canManage && { action: addSite, otherAction: importAssets }),
        }}
        add={canManage && { label: t('assets.add.title'), onPress: () => setMenu('add') }}
      />
      <AssetsMenu menu={menu} q={tree.controls.q} onClose={() => setMenu(null)} />
    </>
  );
}
