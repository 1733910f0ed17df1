import { useState } from 'react';

/** Returns `value`, or while `isHeld` is true, the last value from before it became true. */
export function useHeldValue<Value extends object>(value: Value, isHeld: boolean): Value {
  const [heldValue, setHeldValue] = useState(value);
  if (!isHeld && heldValue !== value) setHeldValue(value);
  return isHeld ? heldValue : value;
}
