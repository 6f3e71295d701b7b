import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
} from '@gorhom/bottom-sheet';
import { useCallback, useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, spacing } from '../../../theme';
import { InSheetContext } from '../Input';
import { OfflineBanner } from '../OfflineBanner';
import { useHeaderBottom } from '../useHeaderBottom';
import { SheetBody, type SheetBodyProps } from './SheetBody';
import { SheetHeader, type SheetHeaderProps } from './SheetHeader';
import { useOverlay } from './useOverlay';

interface Props extends SheetHeaderProps, SheetBodyProps {
  visible: boolean;
  /** Over a detail screen: keeps its offline banner, which shows this time, above the scrim. */
  savedAt?: number;
}

const TALL = ['80%'];
const MOTION = { duration: 240, easing: Easing.out(Easing.cubic) };

const Paper = ({ style }: BottomSheetBackgroundProps) => <View style={[style, styles.paper]} />;
const Handle = () => <View style={styles.handle} />;

/**
 * The app's one bottom sheet. Its children are drawn at the root of the app,
 * so they are handed what they need of their screen's navigation.
 */
export function Sheet(props: Props) {
  // Each opening gets a sheet of its own, since one that was dismissed too early never opens again.
  // While it slides away it keeps the content that it last had.
  const [last, setLast] = useState({ props, visible: false, opening: 0 });
  if (props.visible && (last.props !== props || !last.visible)) {
    setLast({ props, visible: true, opening: last.opening + (last.visible ? 0 : 1) });
  } else if (!props.visible && last.visible) {
    setLast({ ...last, visible: false });
  }
  return last.opening > 0 && <Opening key={last.opening} {...last.props} visible={last.visible} />;
}

function Opening({ visible, onClose, footer, tall, savedAt, children, ...header }: Props) {
  const ref = useRef<BottomSheetModal>(null);
  const close = useOverlay(visible, onClose);
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();

  const bannerTime = visible ? savedAt : undefined;
  const top = useHeaderBottom();
  useEffect(() => {
    const sheet = visible ? ref.current : null;
    sheet?.present();
    return () => sheet?.dismiss();
  }, [visible]);

  const renderScrim = useCallback(
    (props: BottomSheetBackdropProps) => (
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.passThrough]}>
        <BottomSheetBackdrop {...props} opacity={0.4} appearsOnIndex={0} disappearsOnIndex={-1} />
        {bannerTime !== undefined && (
          <View style={[styles.banner, { top }]}>
            <OfflineBanner savedAt={bannerTime} />
          </View>
        )}
      </View>
    ),
    [bannerTime, top],
  );

  return (
    <BottomSheetModal
      ref={ref}
      onDismiss={close}
      stackBehavior="push"
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      snapPoints={tall ? TALL : undefined}
      enableDynamicSizing={!tall}
      maxDynamicContentSize={height * 0.85}
      topInset={insets.top}
      keyboardBehavior={tall ? 'fillParent' : 'interactive'}
      keyboardBlurBehavior="restore"
      animationConfigs={MOTION}
      backdropComponent={renderScrim}
      backgroundComponent={Paper}
      handleComponent={Handle}
      style={{ marginHorizontal: Math.max(0, (width - sizes.column) / 2) }}
    >
      <InSheetContext value>
        <View
          role="dialog"
          aria-label={header.title}
          aria-hidden={!visible}
          onAccessibilityEscape={close}
          style={[styles.dialog, !visible && styles.leaving]}
        >
          <SheetBody footer={footer} tall={tall}>
            <SheetHeader {...header} onClose={close} />
            {children}
          </SheetBody>
        </View>
      </InSheetContext>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  passThrough: { pointerEvents: 'box-none' },
  banner: { width: '100%', maxWidth: sizes.column, alignSelf: 'center', pointerEvents: 'none' },
  paper: {
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.white,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginTop: spacing.md - 2,
    marginBottom: spacing.sm,
    borderRadius: radii.round,
    backgroundColor: colors.handle,
  },
  dialog: { flexGrow: 1, flexShrink: 1 },
  leaving: { pointerEvents: 'none' },
});
