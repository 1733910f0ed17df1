import type { ComponentProps } from 'react';
import { BottomSheet, Button } from '../../../shared/ui';

/** A sheet with a Cancel button beside its title. */
export function FormSheet(props: Omit<ComponentProps<typeof BottomSheet>, 'titleAccessory'>) {
  return (
    <BottomSheet
      {...props}
      titleAccessory={
        <Button label="Cancel" variant="quiet" size="compact" onPress={props.onClose} />
      }
    />
  );
}
