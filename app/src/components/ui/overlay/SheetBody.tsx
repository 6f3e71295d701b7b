import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, shadows, spacing } from '../../../theme';
import { Row } from '../Row';
import { useRoomToPin } from '../useRoomToPin';

export interface SheetBodyProps {
  /** Buttons, pinned in a row at the foot. */
  footer?: ReactNode;
  /** Takes its full height and leaves scrolling to the children, as a searched list needs. */
  tall?: boolean;
  children: ReactNode;
}

/**
 * Fills what the keyboard leaves of a sheet. The library's own `footerComponent` stays pinned
 * however little that is, and would hide the field that is being typed in.
 */
export function SheetBody({ footer, tall, children }: SheetBodyProps) {
  const end = { paddingBottom: Math.max(useSafeAreaInsets().bottom, spacing.lg) };
  const room = useRoomToPin();
  const [footerHeight, setFooterHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isPinned = !tall && !!footer && footerHeight > 0 && !room.isShort;
  const coversContent = isPinned && contentHeight > room.height + spacing.md;

  const content = (
    <View style={[styles.content, tall && styles.tall, !footer && end]}>{children}</View>
  );
  const buttons = !!footer && (
    <Row
      gap="md"
      align="stretch"
      onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
      style={[styles.buttons, end, isPinned && styles.pinned, coversContent && styles.raised]}
    >
      {footer}
    </Row>
  );

  return tall ? (
    <>
      {content}
      {buttons}
    </>
  ) : (
    <>
      {/* The sheet takes its height from what scrolls, which must therefore count the buttons. */}
      <BottomSheetScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={isPinned && { paddingBottom: footerHeight }}
        onLayout={room.onLayout}
        onContentSizeChange={(_, height) => setContentHeight(height)}
      >
        {content}
        {!isPinned && buttons}
      </BottomSheetScrollView>
      {isPinned && buttons}
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
  tall: { flex: 1 },
  buttons: { paddingTop: spacing.md, paddingHorizontal: spacing.lg },
  pinned: { position: 'absolute', left: 0, right: 0, bottom: 0, backgroundColor: colors.white },
  raised: { boxShadow: shadows.bar },
});
