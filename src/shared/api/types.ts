import type { components } from './generated/schema';

export type Schemas = components['schemas'];

export type User = Schemas['User'];
export type Role = Schemas['Role'];
export type Visibility = Schemas['Visibility'];
export type Person = Schemas['Person'];
export type Member = Schemas['Member'];
export type Contact = Schemas['Contact'];
export type Label = Schemas['Label'];
export type ProjectSummary = Schemas['ProjectSummary'];
export type Project = Schemas['Project'];
export type Post = Schemas['Post'];
export type Task = Schemas['Task'];
export type Comment = Schemas['Comment'];
export type Media = Schemas['Media'];
export type Pin = Schemas['Pin'];
export type Sheet = Schemas['Sheet'];
export type SheetSet = Schemas['SheetSet'];
