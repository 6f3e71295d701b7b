import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { PortalHost } from '@gorhom/portal';
import { createContext, type ReactNode, useReducer } from 'react';
import { StyleSheet, View } from 'react-native';
import { ToastHost } from './ToastHost';

export const CountOverlayContext = createContext<(change: 1 | -1) => void>(() => {});

export const DIALOG_HOST = 'dialogs';

interface Props {
  children: ReactNode;
}

/** Hosts sheets, dialogs and the toast, and hides a covered page from screen readers. */
export function KitProvider({ children }: Props) {
  const [overlays, countOverlay] = useReducer((count: number, change: 1 | -1) => count + change, 0);
  return (
    <CountOverlayContext value={countOverlay}>
      <BottomSheetModalProvider>
        <View collapsable={false} aria-hidden={overlays > 0} style={styles.page}>
          {children}
        </View>
        <PortalHost name={DIALOG_HOST} />
      </BottomSheetModalProvider>
      <ToastHost />
    </CountOverlayContext>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
