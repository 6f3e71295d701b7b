import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { createContext, type ReactNode, useReducer } from 'react';
import { StyleSheet, View } from 'react-native';
import { ToastHost } from './ToastHost';

export const CountSheetContext = createContext<(change: 1 | -1) => void>(() => {});

interface Props {
  children: ReactNode;
}

/** Hosts the sheets and the toast, and hides the page from screen readers while a sheet covers it. */
export function KitProvider({ children }: Props) {
  const [openSheets, countSheet] = useReducer((count: number, change: 1 | -1) => count + change, 0);
  return (
    <CountSheetContext value={countSheet}>
      <BottomSheetModalProvider>
        <View collapsable={false} aria-hidden={openSheets > 0} style={styles.page}>
          {children}
        </View>
      </BottomSheetModalProvider>
      <ToastHost />
    </CountSheetContext>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1 },
});
