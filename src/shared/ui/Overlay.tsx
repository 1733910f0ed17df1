import type { ReactNode } from 'react';
import { Pressable } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';

export interface OverlayProps {
  isVisible: boolean;
  onClose: () => void;
  /** Called after the closing animation. iOS cannot present a picker or another overlay earlier. */
  onHidden?: () => void;
  children: ReactNode;
}

/** The only use of react-native-modal: a dimmed layer with content at the bottom or the centre. */
export function Overlay({
  isVisible,
  onClose,
  onHidden,
  position,
  label,
  children,
}: OverlayProps & { position: 'bottom' | 'center'; label: string }) {
  const durationMs = useReducedMotion() ? 1 : 200;
  const isSheet = position === 'bottom';
  return (
    <Modal
      aria-label={label}
      isVisible={isVisible}
      onBackButtonPress={onClose}
      onModalHide={onHidden ?? (() => undefined)}
      customBackdrop={
        <Pressable role="button" aria-label="Close" onPress={onClose} className="flex-1 bg-black" />
      }
      backdropOpacity={0.5}
      animationIn={isSheet ? 'slideInUp' : 'fadeIn'}
      animationOut={isSheet ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={1}
      statusBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      style={isSheet ? { margin: 0, justifyContent: 'flex-end' } : { margin: 24 }}
    >
      {children}
    </Modal>
  );
}
