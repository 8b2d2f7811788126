import { useState } from 'react';
import { Modal, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { SheetPanel, type SheetContent } from './SheetPanel';
import { ToastHost } from './ToastHost';
import { EnclosingSheetContext, useSheetPresentation } from './useSheetPresentation';

interface SheetProps extends SheetContent {
  isOpen: boolean;
  /** Called for the close button, the backdrop, a drag and Android's back button. */
  onClose: () => void;
}

/** To open a second sheet, render it inside this one, or close this one as it opens. */
export function Sheet(props: SheetProps) {
  const { sheet, isStacked, isVisible, onDismiss } = useSheetPresentation(props.isOpen);
  // The caller usually clears its selection on close, so the exit shows the last open content.
  const [lastOpenProps, setLastOpenProps] = useState(props);
  if (props.isOpen && lastOpenProps !== props) setLastOpenProps(props);
  if (!isStacked) return null;

  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={lastOpenProps.title}
      onRequestClose={props.onClose}
      onDismiss={onDismiss}
    >
      <EnclosingSheetContext value={sheet}>
        {/* On Android a modal is a separate window, which needs its own gesture root. */}
        <GestureHandlerRootView style={styles.root}>
          <SheetPanel {...lastOpenProps} isOpen={sheet.isOpen} onClose={props.onClose} />
          {sheet.isOpen && <ToastHost />}
        </GestureHandlerRootView>
      </EnclosingSheetContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
