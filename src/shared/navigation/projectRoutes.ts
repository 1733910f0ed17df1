import type { Schemas } from '../api/types';

export type ProjectTab = 'posts' | 'tasks' | 'documents' | 'people';

export type ProjectRoutes = {
  Project: { projectId: string; tab?: ProjectTab };
  NewProject: undefined;
  ProjectSettings: { projectId: string };
  ClientPreview: { projectId: string };
  Cover: { projectId: string };
  WeeklyUpdate: { projectId: string };
  WorkingDays: { projectId: string };
  EditProject: { projectId: string };
  ArchiveProject: { projectId: string };
  DeleteProject: { projectId: string };
  DeletedProjects: undefined;
  Labels: { projectId: string; kind: Schemas['LabelKind'] };
  InvitePeople: { projectId: string };
  /** Takes a pasted invite link, signed in or not. */
  EnterInvite: undefined;
  /** Welcomes a signed-out invitee, and joins the project for a signed-in one. */
  Invite: { token: string };
};
