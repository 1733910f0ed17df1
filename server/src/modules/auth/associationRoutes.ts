import { z } from 'zod';
import { createNotFoundError } from '../../http/errors.js';
import { definePublicRoute } from '../../http/route.js';

/** The iOS bundle identifier and the Android application id. */
const APP_ID = 'app.kingpost';
const LINK_PATH_PATTERNS = ['/invite/*', '/reset-password/*', '/open/*'];

const associationSchema = z.record(z.string(), z.unknown());

/** The files with which iOS and Android verify that the app may use this domain. */
export const associationRoutes = [
  definePublicRoute({
    method: 'get',
    path: '/.well-known/apple-app-site-association',
    summary: 'Associate the iOS app for links and passkeys, when APPLE_TEAM_ID is set',
    reply: associationSchema,
    handle({ context, request }) {
      const { appleTeamId } = context.config;
      if (!appleTeamId) throw createNotFoundError('association file', request.path);
      const appIds = [`${appleTeamId}.${APP_ID}`];
      const components = LINK_PATH_PATTERNS.map(pattern => ({ '/': pattern }));
      return {
        applinks: { details: [{ appIDs: appIds, components }] },
        webcredentials: { apps: appIds },
      };
    },
  }),
  definePublicRoute({
    method: 'get',
    path: '/.well-known/assetlinks.json',
    summary:
      'Associate the Android app for links and passkeys, when ANDROID_CERTIFICATE_FINGERPRINTS is set',
    reply: z.array(associationSchema),
    handle({ context, request }) {
      const fingerprints = context.config.androidCertificateFingerprints;
      if (fingerprints.length === 0) throw createNotFoundError('association file', request.path);
      return [
        {
          relation: [
            'delegate_permission/common.handle_all_urls',
            'delegate_permission/common.get_login_creds',
          ],
          target: {
            namespace: 'android_app',
            package_name: APP_ID,
            sha256_cert_fingerprints: fingerprints,
          },
        },
      ];
    },
  }),
];
