// The real sheet closes at the end of an animation, which Jest never runs, and the library's own
// mock is always open. This one opens and closes at once.
import mock from '@gorhom/bottom-sheet/mock';
import { Portal, PortalProvider } from '@gorhom/portal';
import { useImperativeHandle, useRef, useState } from 'react';

function BottomSheetModal({ ref, children, onDismiss }) {
  const [isOpen, setIsOpen] = useState(false);
  const isPresented = useRef(false);

  useImperativeHandle(ref, () => ({
    present() {
      isPresented.current = true;
      setIsOpen(true);
    },
    dismiss() {
      if (isPresented.current) {
        isPresented.current = false;
        setIsOpen(false);
        onDismiss?.();
      }
    },
  }));

  return isOpen ? <Portal>{children}</Portal> : null;
}

module.exports = { ...mock, BottomSheetModal, BottomSheetModalProvider: PortalProvider };
