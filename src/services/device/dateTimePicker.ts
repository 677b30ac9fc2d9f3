/** The picker is open while it is mounted, and shows dates and times in Asia/Seoul. */
export type DateTimePickerProps = {
  title: string;
  mode: 'date' | 'time';
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  /** Receives `value` with only its date or only its time changed, according to `mode`. */
  onConfirm: (value: Date) => void;
  onCancel: () => void;
};
