import { createNotFoundError } from '../../http/errors.js';
import { createListSchema } from '../../http/fields.js';
import { defineRoute } from '../../http/route.js';
import { COMPANY_LOGO_MIME } from '../../pages/layout.js';
import { getPasswordCheckLimiter } from '../auth/rateLimits.js';
import { userSchema } from '../auth/schemas.js';
import { getUser, serializeUser } from '../auth/users.js';
import { sendBlob } from '../media/delivery.js';
import { withReceivedFile } from '../media/multipart.js';
import { deleteAccount, listSoleProProjects } from './deletion.js';
import { changePassword } from './password.js';
import { assertAvatarReadable, setProfileImage, updateProfile } from './profile.js';
import {
  avatarParams,
  avatarUploadSchema,
  changePasswordSchema,
  deleteAccountSchema,
  soleProProjectSchema,
  updateProfileSchema,
} from './schemas.js';

const AVATAR_MIME = 'image/jpeg';

export const accountRoutes = [
  defineRoute({
    method: 'get',
    path: '/me',
    summary: "Get the caller's profile",
    reply: userSchema,
    handle: ({ context, caller }) => serializeUser(getUser(context, caller.userId)),
  }),
  defineRoute({
    method: 'patch',
    path: '/me',
    summary: "Change the caller's name",
    body: updateProfileSchema,
    reply: userSchema,
    handle: ({ context, caller, body }) => updateProfile(context, caller, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/me',
    summary: "Delete the caller's account",
    body: deleteAccountSchema,
    createMiddleware: context => [getPasswordCheckLimiter(context)],
    handle: ({ context, caller, body }) => deleteAccount(context, caller, body.password),
  }),
  defineRoute({
    method: 'get',
    path: '/me/sole-pro-projects',
    summary: 'List the projects that the caller must transfer or archive before account deletion',
    reply: createListSchema(soleProProjectSchema),
    handle: ({ context, caller }) => ({ items: listSoleProProjects(context, caller.userId) }),
  }),
  defineRoute({
    method: 'post',
    path: '/me/password',
    summary: "Change the caller's password and end their other sessions",
    body: changePasswordSchema,
    createMiddleware: context => [getPasswordCheckLimiter(context)],
    handle: ({ context, caller, body }) => changePassword(context, caller, body),
  }),
  defineRoute({
    method: 'post',
    path: '/me/avatar',
    summary: "Replace the caller's avatar",
    multipartBody: avatarUploadSchema,
    reply: userSchema,
    handle: ({ context, caller, request, response }) =>
      withReceivedFile({ context, request, response }, file =>
        setProfileImage(context, caller, 'avatarKey', file),
      ),
  }),
  defineRoute({
    method: 'delete',
    path: '/me/avatar',
    summary: "Remove the caller's avatar",
    reply: userSchema,
    handle: ({ context, caller }) => updateProfile(context, caller, { avatarKey: null }),
  }),
  defineRoute({
    method: 'post',
    path: '/me/company-logo',
    summary: "Replace the logo of the caller's company",
    multipartBody: avatarUploadSchema,
    reply: userSchema,
    handle: ({ context, caller, request, response }) =>
      withReceivedFile({ context, request, response }, file =>
        setProfileImage(context, caller, 'companyLogoKey', file),
      ),
  }),
  defineRoute({
    method: 'delete',
    path: '/me/company-logo',
    summary: "Remove the logo of the caller's company",
    reply: userSchema,
    handle: ({ context, caller }) => updateProfile(context, caller, { companyLogoKey: null }),
  }),
  defineRoute({
    method: 'get',
    path: '/me/company-logo/:key',
    summary: "Get the logo of the caller's company",
    params: avatarParams.pick({ key: true }),
    replyType: COMPANY_LOGO_MIME,
    handle({ context, caller, params: { key }, response }) {
      if (getUser(context, caller.userId).companyLogoKey !== key)
        throw createNotFoundError('logo', key);
      sendBlob(context, response, key, COMPANY_LOGO_MIME);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/users/:id/avatar/:key',
    summary: 'Get the avatar of the caller, or of a current or former member of their projects',
    params: avatarParams,
    replyType: AVATAR_MIME,
    handle({ context, caller, params, response }) {
      assertAvatarReadable(context, caller, params.id, params.key);
      sendBlob(context, response, params.key, AVATAR_MIME);
    },
  }),
];
