import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { partition } from 'es-toolkit';
import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EllipsisIcon } from '../components/icons';
import { colors, radii, shadows, sizes, spacing } from '../theme';
import type { Destination } from './destinations';
import { MoreSheet } from './MoreSheet';
import { TabButton } from './TabButton';

interface Props extends BottomTabBarProps {
  destinations: Destination[];
}

export function TabBar({ state, descriptors, navigation, destinations }: Props) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const [isMoreOpen, setIsMoreOpen] = useState(false);

  const current = state.routes[state.index];
  const screenStyle = current && (descriptors[current.key]?.options.tabBarStyle as ViewStyle);
  const [inBar, inMore] = partition(destinations, ({ place }) => place === 'bar');

  function open(name: string) {
    const target = state.routes.find(route => route.name === name)?.key;
    // Lists listen for this to scroll back to their top.
    navigation.emit({ type: 'tabPress', target, canPreventDefault: true });
    navigation.navigate(name);
    setIsMoreOpen(false);
  }

  return (
    <>
      <View
        onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}
        style={[
          styles.bar,
          { paddingBottom: Math.max(bottom - spacing.xs, spacing.sm) },
          screenStyle,
        ]}
      >
        <View role="tablist" style={styles.tabs}>
          {inBar.map(({ name, label, icon, useUnreadCount }) => (
            <TabButton
              key={name}
              label={t(label)}
              icon={icon}
              useUnreadCount={useUnreadCount}
              selected={name === current?.name}
              onPress={() => open(name)}
            />
          ))}
          {inMore.length > 0 && (
            <TabButton
              label={t('navigation.more')}
              icon={EllipsisIcon}
              selected={inMore.some(({ name }) => name === current?.name)}
              onPress={() => setIsMoreOpen(true)}
            />
          )}
        </View>
      </View>
      <MoreSheet
        visible={isMoreOpen}
        destinations={inMore}
        onOpen={open}
        onClose={() => setIsMoreOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.sm,
    borderTopLeftRadius: radii.bar,
    borderTopRightRadius: radii.bar,
    backgroundColor: colors.bar,
    boxShadow: shadows.bar,
  },
  tabs: { width: '100%', maxWidth: sizes.column, alignSelf: 'center', flexDirection: 'row' },
});
