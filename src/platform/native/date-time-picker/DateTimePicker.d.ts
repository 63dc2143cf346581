import type { ReactNode } from 'react';
import type { DateTimePickerProps } from '../../date-time-picker';

/** Metro resolves this module to its .android or .ios file. */
export function DateTimePicker(props: DateTimePickerProps): ReactNode;
