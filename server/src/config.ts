import { z } from 'zod';

const fingerprintListSchema = z
  .string()
  .transform(list => list.split(',').map(fingerprint => fingerprint.trim().toUpperCase()))
  .pipe(
    z.array(
      z
        .string()
        .regex(
          /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/,
          'Expected a SHA-256 fingerprint of 32 colon-separated hexadecimal bytes',
        ),
    ),
  );

const environmentSchema = z.object({
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().min(1).default('127.0.0.1'),
  DATA_DIRECTORY: z.string().min(1),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  TRUST_PROXY: z.coerce.number().int().min(0).default(0),
  RATE_LIMIT_PER_MINUTE: z.coerce.number().int().positive().default(3000),
  SIGN_UP_LIMIT_PER_HOUR: z.coerce.number().int().positive().default(20),
  SIGN_UP_INVITE_ONLY: z.stringbool().default(false),
  STORAGE_LIMIT_MB: z.coerce.number().int().positive().optional(),
  APP_STORE_URL: z.url({ protocol: /^https$/ }).optional(),
  PLAY_STORE_URL: z.url({ protocol: /^https$/ }).optional(),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}$/, 'Expected 10 upper-case letters or digits')
    .optional(),
  ANDROID_CERTIFICATE_FINGERPRINTS: fingerprintListSchema.default([]),
});

export type Config = ReturnType<typeof parseConfig>;

export function parseConfig(environment: Record<string, string | undefined>) {
  const result = environmentSchema.safeParse(environment);
  if (!result.success) {
    throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  }
  const variables = result.data;
  return {
    port: variables.PORT,
    host: variables.HOST,
    dataDirectory: variables.DATA_DIRECTORY,
    publicUrl: variables.PUBLIC_URL.replace(/\/+$/, ''),
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    trustedProxyCount: variables.TRUST_PROXY,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    signUpLimitPerHour: variables.SIGN_UP_LIMIT_PER_HOUR,
    isSignUpInviteOnly: variables.SIGN_UP_INVITE_ONLY,
    /** For each account. */
    storageLimitMegabytes: variables.STORAGE_LIMIT_MB,
    appStoreUrl: variables.APP_STORE_URL,
    playStoreUrl: variables.PLAY_STORE_URL,
    appleTeamId: variables.APPLE_TEAM_ID,
    androidCertificateFingerprints: variables.ANDROID_CERTIFICATE_FINGERPRINTS,
    /** Prefix of the links that open the app. */
    appLinkPrefix: 'kingpost://',
  };
}
