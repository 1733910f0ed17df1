export type TaskServices = object;
