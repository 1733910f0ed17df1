import { createContext, useContext, useEffect, useId, useState, type ReactNode } from 'react';
import { Platform, Pressable, useWindowDimensions } from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { overlayStack, pushOverlay, removeOverlay } from './overlayStack';
import { OverlayToast } from './ToastHost';
import { useIsScreenFocused } from './useIsScreenFocused';

const DIALOG_MARGIN = 24;

const ParentOverlayContext = createContext<string | undefined>(undefined);

export interface OverlayProps {
  isVisible: boolean;
  onClose: () => void;
  /** Called after the dismissal. iOS cannot present a picker or another overlay earlier. */
  onHidden?: () => void;
  children: ReactNode;
}

/**
 * Returns the Modal's visibility and lifecycle props. iOS refuses to present a second modal unless
 * it is nested in the first, so any other overlay waits for the presented one to be dismissed.
 *
 * An overlay hides while another screen covers its own, and returns afterwards without having been
 * closed. Android would otherwise dismiss it silently when a link or a notification navigates.
 */
function usePresentation(id: string, isRequested: boolean, onHidden: (() => void) | undefined) {
  const parentId = useContext(ParentOverlayContext);
  const isScreenFocused = useIsScreenFocused();
  const isVisible = useStore(
    overlayStack,
    ({ ids }) => isRequested && isScreenFocused && (ids.includes(id) || ids.at(-1) === parentId),
  );
  useEffect(() => () => removeOverlay(id), [id]);

  function finishDismissal() {
    removeOverlay(id);
    if (!isRequested) onHidden?.();
  }

  // On iOS the animation ends while the modal is still presented, and `onDismiss` follows later.
  const isDismissalPending = () =>
    Platform.OS === 'ios' && overlayStack.getState().ids.includes(id);

  return {
    isVisible,
    onShow: () => pushOverlay(id),
    onModalHide() {
      if (!isDismissalPending()) finishDismissal();
    },
    onDismiss() {
      if (isDismissalPending()) finishDismissal();
    },
  };
}

interface PositionedOverlayProps extends OverlayProps {
  position: 'bottom' | 'center';
  label: string;
}

function OverlayModal({
  isVisible,
  onClose,
  onHidden,
  position,
  label,
  children,
}: PositionedOverlayProps) {
  const durationMs = useReducedMotion() ? 1 : 200;
  const isSheet = position === 'bottom';
  const id = useId();
  const presentationProps = usePresentation(id, isVisible, onHidden);
  const { top, bottom } = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  return (
    <Modal
      aria-label={label}
      {...presentationProps}
      onBackButtonPress={onClose}
      customBackdrop={
        <Pressable role="button" aria-label="Close" onPress={onClose} className="flex-1 bg-black" />
      }
      deviceWidth={width}
      deviceHeight={height}
      backdropOpacity={0.5}
      animationIn={isSheet ? 'slideInUp' : 'fadeIn'}
      animationOut={isSheet ? 'slideOutDown' : 'fadeOut'}
      animationInTiming={durationMs}
      animationOutTiming={durationMs}
      backdropTransitionInTiming={durationMs}
      backdropTransitionOutTiming={1}
      statusBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      style={
        isSheet
          ? { margin: 0, justifyContent: 'flex-end' }
          : { margin: DIALOG_MARGIN, marginVertical: Math.max(top, bottom, DIALOG_MARGIN) }
      }
    >
      <ParentOverlayContext value={id}>{children}</ParentOverlayContext>
      {isVisible && <OverlayToast overlayId={id} />}
    </Modal>
  );
}

/**
 * The only use of react-native-modal: a dimmed layer with content at the bottom or the centre. It
 * mounts when it is first requested, because most overlays of a screen never open.
 */
export function Overlay(props: PositionedOverlayProps) {
  const [wasRequested, setWasRequested] = useState(props.isVisible);
  if (props.isVisible && !wasRequested) setWasRequested(true);
  return wasRequested ? <OverlayModal {...props} /> : null;
}
