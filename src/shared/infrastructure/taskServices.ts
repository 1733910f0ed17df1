import type { TaskServices } from '../ports/taskServices';
import { NativeDateTimePicker } from './NativeDateTimePicker';

export const taskServices: TaskServices = { DateTimePicker: NativeDateTimePicker };
