/** Dates are in the phone's time zone. The caller reads only their local date or time fields. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  isVisible: boolean;
  initialValue: Date;
  /** Called when the user confirms a value, before `onClose`. */
  onPick: (value: Date) => void;
  onClose: () => void;
}
