import { z } from 'zod';

export const STATUS_BY_PROBLEM_CODE = {
  malformedRequest: 400,
  validationFailed: 400,
  signInCodeInvalid: 400,
  signInCodeExpired: 400,
  unauthenticated: 401,
  adminRequired: 403,
  notFound: 404,
  serialUnknown: 404,
  joinCodeUnknown: 404,
  hubNotReachable: 409,
  hubAlreadyClaimed: 409,
  hubRestartRequired: 409,
  hubStillAttached: 409,
  deviceNetworkOffline: 409,
  candidateNotFound: 409,
  deviceTypeUnsupported: 409,
  deviceAlreadyAdded: 409,
  roomNameTaken: 409,
  triggerOutdated: 409,
  causeNotCleared: 409,
  alarmAlreadyResolved: 409,
  leakAlarmOpen: 409,
  valveNotOpen: 409,
  valveTestRunning: 409,
  alreadyMember: 409,
  memberNotActive: 409,
  adminHandoverRequired: 409,
  alreadyManager: 409,
  lastManager: 409,
  unitNameTaken: 409,
  channelUnavailable: 409,
  energyRuleExists: 409,
  energyRuleDisabled: 409,
  loadExceedsPowerLimit: 409,
  automationLoop: 409,
  limitExceeded: 409,
  payloadTooLarge: 413,
  rateLimited: 429,
  internalError: 500,
  deliveryFailed: 502,
  databaseUnavailable: 503,
} as const;

export type ProblemCode = keyof typeof STATUS_BY_PROBLEM_CODE;

const ProblemCodeSchema = z
  .enum(Object.keys(STATUS_BY_PROBLEM_CODE) as ProblemCode[])
  .meta({ id: 'ProblemCode' });

const FieldErrorSchema = z
  .object({
    field: z.string().describe('Dot-separated path, such as `actions.0.value`.'),
    code: z.enum([
      'required',
      'invalid',
      'notNumber',
      'notInteger',
      'outOfRange',
      'tooLong',
      'tooFew',
      'tooMany',
      'invalidEmail',
      'invalidPhone',
      'invalidSerial',
      'invalidJoinCode',
      'invalidTime',
      'invalidTimezone',
      'unknownDevice',
      'unknownRoom',
      'commandUnsupported',
      'commandForbidden',
    ]),
    message: z.string(),
    min: z.number().optional(),
    max: z.number().optional(),
  })
  .meta({ id: 'FieldError' });
export type FieldError = z.infer<typeof FieldErrorSchema>;

export const ProblemSchema = z
  .object({
    type: z.string(),
    title: z.string(),
    status: z.int(),
    code: ProblemCodeSchema,
    detail: z.string(),
    errors: z.array(FieldErrorSchema).optional(),
    limit: z.number().optional().describe('For `limitExceeded` and `loadExceedsPowerLimit`.'),
    retryAfterSeconds: z.int().optional().describe('For `rateLimited`.'),
    names: z
      .array(z.string())
      .optional()
      .describe('The automations, loads, homes or associations that cause the conflict.'),
  })
  .meta({ id: 'Problem', description: 'RFC 9457 problem details.' });
export type Problem = z.infer<typeof ProblemSchema>;
