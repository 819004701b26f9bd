import { type ReactElement, useState } from 'react';
import { Modal, Pressable } from 'react-native';

import { createThemedStyles } from '@/hooks/createThemedStyles';

import type { DevServices } from '../createDevServices';
import { ScenarioPanel } from './ScenarioPanel';

/** Opened by a tab that is narrower than the screen gutter, so it covers no control of the app. */
export function DevMenu({ services }: { services: DevServices }): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Pressable
        role="button"
        aria-label="Developer menu"
        onPress={() => setIsOpen(true)}
        style={styles.tab}
      />
      <Modal visible={isOpen} onRequestClose={() => setIsOpen(false)}>
        <ScenarioPanel services={services} onClose={() => setIsOpen(false)} />
      </Modal>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tab: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: 14,
    height: 64,
    borderTopLeftRadius: 8,
    borderBottomLeftRadius: 8,
    backgroundColor: colors.controlBorder,
    opacity: 0.35,
  },
}));
