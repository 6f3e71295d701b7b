import type { NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { ParseKeys } from 'i18next';
import type { ComponentType } from 'react';
import type { OrNewer, Role } from '@domain/vocabulary';
import type { IconGlyph } from '../components/icons';

/** The screens that keep the tab bar, with their parameters. Each feature adds its own. */
export interface TabParams {}

/** The screens pushed over the tabs, with their parameters. Each feature adds its own. */
export interface ScreenParams {}

// React Navigation wants type aliases, and only interfaces can be added to.
export type TabRoutes = { [Name in keyof TabParams]: TabParams[Name] };
type PushedRoutes = { [Name in keyof ScreenParams]: ScreenParams[Name] };
export type StackRoutes = PushedRoutes & { Tabs: NavigatorScreenParams<TabRoutes> | undefined };

type Routes = TabRoutes & PushedRoutes;

export interface ScreenProps<Name extends keyof Routes> {
  route: RouteProp<Routes, Name>;
}

export const moreGroups = ['organisation', 'account'] as const;

/** How one role reaches a tab: from the bar, or under a heading of the More sheet. */
export interface TabEntry {
  place: 'bar' | (typeof moreGroups)[number];
  label: ParseKeys;
}

export interface Tab<Props = object> {
  component: ComponentType<Props>;
  icon: IconGlyph;
  /** `null` keeps the screen from that role. */
  entry: (role: OrNewer<Role>) => TabEntry | null;
  useUnreadCount?: () => number;
}

export interface Feature {
  tabs?: { [Name in keyof TabParams]?: Tab<ScreenProps<Name>> };
  screens?: { [Name in keyof ScreenParams]?: ComponentType<ScreenProps<Name>> };
  /** The path after `wrenchline://` that opens a screen, such as `assets/:id`. */
  links?: { [Name in keyof ScreenParams]?: `${string}/:id` };
}
