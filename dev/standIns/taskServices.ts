import type { TaskServices } from '../../src/shared/ports/taskServices';

export const taskServices: TaskServices = {};
