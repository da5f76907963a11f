import type {ReactNode} from 'react';
import {Modal, Platform} from 'react-native';
import {FullWindowOverlay} from 'react-native-screens';

export interface LayerProps {
  title: string;
  onClose: () => void;
  /** It may open while another sheet is open or closing. */
  overSheets?: boolean;
  children?: ReactNode;
}

export function Layer({
  title,
  onClose,
  overSheets,
  children,
}: LayerProps): ReactNode {
  // iOS refuses to present a second modal from a screen that is already presenting one.
  return overSheets && Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      {children}
    </FullWindowOverlay>
  ) : (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
