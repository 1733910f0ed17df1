import { memo, useCallback, useLayoutEffect, useRef, type ComponentType } from 'react';

/** Like `memo`, except that a new `onPress` causes no render. A press calls the latest one. */
export function memoControl<Props extends { onPress: () => void }>(Control: ComponentType<Props>) {
  const MemoizedControl: ComponentType<Props> = memo(Control);
  return function ControlWithStableHandler(props: Props) {
    const latestHandler = useRef(props.onPress);
    useLayoutEffect(() => {
      latestHandler.current = props.onPress;
    });
    const handlePress = useCallback(() => latestHandler.current(), []);
    return <MemoizedControl {...props} onPress={handlePress} />;
  };
}
