import type { BottomSheetModal } from '@gorhom/bottom-sheet';
import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useRef } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { CountSheetContext } from './KitProvider';

/** Presents a sheet while `visible`. Android's Back, or leaving its screen, asks to close it. */
export function useSheetPresence(visible: boolean, onClose: () => void) {
  const ref = useRef<BottomSheetModal>(null);
  const countSheet = useContext(CountSheetContext);
  const navigation = useContext(NavigationContext);

  // The library reports a dismissal when its animation ends, by when another sheet may have opened.
  const closeIfVisible = useRef<(() => void) | null>(null);
  useEffect(() => {
    closeIfVisible.current = visible ? onClose : null;
    return () => {
      closeIfVisible.current = null;
    };
  });
  const close = useCallback(() => closeIfVisible.current?.(), []);

  useEffect(() => navigation?.addListener('blur', close), [navigation, close]);

  useEffect(() => {
    if (!visible) {
      return;
    }
    const sheet = ref.current;
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      close();
      return true;
    });
    Keyboard.dismiss();
    sheet?.present();
    countSheet(1);
    return () => {
      back.remove();
      Keyboard.dismiss();
      sheet?.dismiss();
      countSheet(-1);
    };
  }, [visible, close, countSheet]);

  return { ref, close };
}
