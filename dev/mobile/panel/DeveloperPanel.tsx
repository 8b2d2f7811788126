import { useState } from 'react';
import { Keyboard } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Sheet } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { createStyles } from '@/contexts/ThemeContext';
import { useSessionStore } from '@/stores/sessionStore';
import { GUTTER, radii } from '@/theme/layout';

import { ShopperTools } from './ShopperTools';
import { SignInTools } from './SignInTools';

declare global {
  interface Window {
    /** Playwright sets this, to keep the handle out of screenshots. */
    isDeveloperPanelHidden?: boolean;
  }
}

/** A handle inside the screen's gutter, where no control lies. */
export function DeveloperPanel() {
  const styles = useStyles();
  const isSignedIn = useSessionStore((state) => state.status === 'signedIn');
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = (): void => setIsOpen(false);

  function openPanel(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  if (window.isDeveloperPanelHidden) return null;
  return (
    <>
      <Touchable aria-label="Developer panel" onPress={openPanel} style={styles.handle}>
        <Icon name="construct" size={12} color="onInverse" />
      </Touchable>
      <Sheet isOpen={isOpen} title="Developer panel" onClose={closePanel}>
        {isSignedIn ? <ShopperTools onDone={closePanel} /> : <SignInTools onDone={closePanel} />}
      </Sheet>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  handle: {
    position: 'absolute',
    top: '30%',
    right: 0,
    width: GUTTER,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: radii.sm,
    borderBottomLeftRadius: radii.sm,
    backgroundColor: colors.inverse,
  },
}));
