import type { TaskServices } from '../../src/shared/ports/taskServices';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';

export const taskServices: TaskServices = { DateTimePicker: BrowserDateTimePicker };
