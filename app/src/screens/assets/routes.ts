import { can } from '@domain/permissions';
import { Building2Icon } from '../../components/icons';
import type { Feature } from '../../navigation/routes';
import { AssetDetailScreen } from './detail/AssetDetailScreen';
import { AssetFormScreen } from './form/AssetFormScreen';
import { SiteFormScreen } from './form/SiteFormScreen';
import { ArchivedAssetsScreen } from './list/ArchivedAssetsScreen';
import { AssetsScreen } from './list/AssetsScreen';

declare module '../../navigation/routes' {
  interface TabParams {
    Assets: undefined;
  }
  interface ScreenParams {
    AssetDetail: { id: string };
    AssetForm: { id: string } | undefined;
    SiteForm: { id: string } | undefined;
    ArchivedAssets: undefined;
  }
}

export const assets: Feature = {
  tabs: {
    Assets: {
      component: AssetsScreen,
      icon: Building2Icon,
      entry: role => (can(role, 'manageOrders') ? { place: 'bar', label: 'assets.tab' } : null),
    },
  },
  screens: {
    AssetDetail: AssetDetailScreen,
    AssetForm: AssetFormScreen,
    SiteForm: SiteFormScreen,
    ArchivedAssets: ArchivedAssetsScreen,
  },
  links: { AssetDetail: 'assets/:id' },
};
