import { format } from 'date-fns/format';
import { isValid } from 'date-fns/isValid';
import { parse } from 'date-fns/parse';
import type { DateTimePickerProps } from '../../src/shared/ports/dateTimePicker';
import { PickerSheet } from '../../src/shared/ui/PickerSheet';

const inputFormats = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** The browser's own date or time input, in the sheet that iOS uses. */
export function BrowserDateTimePicker({ mode, ...sheetProps }: DateTimePickerProps) {
  return (
    <PickerSheet {...sheetProps}>
      {(value, onChange) => (
        <input
          type={mode}
          aria-label={mode === 'date' ? 'Date' : 'Time'}
          defaultValue={format(value, inputFormats[mode])}
          onChange={event => {
            const pickedValue = parse(event.target.value, inputFormats[mode], value);
            if (isValid(pickedValue)) onChange(pickedValue);
          }}
          className="mt-2 h-14 rounded-input border border-border bg-card px-4 font-medium text-heading text-foreground"
          style={{ colorScheme: 'light dark' }}
        />
      )}
    </PickerSheet>
  );
}
