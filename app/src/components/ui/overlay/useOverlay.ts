import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useRef } from 'react';
import { Keyboard } from 'react-native';
import { takeBackButton } from '../../../services/backButton';
import { CountOverlayContext } from './KitProvider';

/**
 * For whatever covers the page while `visible`. Android's Back, or leaving its screen, asks to
 * close it, and so does the function that is returned.
 */
export function useOverlay(visible: boolean, onClose: () => void): () => void {
  const countOverlay = useContext(CountOverlayContext);
  const navigation = useContext(NavigationContext);

  // A sheet reports its dismissal when its animation ends, by when another may have opened.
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
    const releaseBack = takeBackButton(close);
    Keyboard.dismiss();
    countOverlay(1);
    return () => {
      releaseBack();
      Keyboard.dismiss();
      countOverlay(-1);
    };
  }, [visible, close, countOverlay]);

  return close;
}
