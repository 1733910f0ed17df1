import type { TaskServices } from '../ports/taskServices';

export const taskServices: TaskServices = {};
