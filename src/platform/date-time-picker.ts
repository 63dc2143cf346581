import type { ComponentType, ReactNode } from 'react';

export interface DateTimePickerProps {
  value: Date;
  timeZone: string;
  languageCode: string;
  isDark: boolean;
  onChange(value: Date): void;
  /** Called when a dialog of the operating system closes. */
  onClose(): void;
  /** Wraps an inline picker in the app's dialog, on a platform that has no picker dialog. */
  renderInDialog(picker: ReactNode): ReactNode;
}

/** Shows the picker while it is mounted. */
export type DateTimePicker = ComponentType<DateTimePickerProps>;
