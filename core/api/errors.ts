// The one way that a rule or the server says no.
import { z } from 'zod';

export const STATUS_BY_CODE = {
  invalid: 400,
  /** A sign-in link, code or provider token that is wrong, used or too old. */
  bad_proof: 400,
  food_limit: 400,
  unauthenticated: 401,
  owner_only: 403,
  not_your_entry: 403,
  pet_limit: 403,
  assessment_limit: 403,
  member_limit: 403,
  /** The pet, or the caller, is beyond what the household's tier has room for. */
  pet_read_only: 403,
  member_read_only: 403,
  pro_only: 403,
  /** The store does not bear out the status sent, or the server has no way to ask it. */
  purchase_unconfirmed: 403,
  not_found: 404,
  /** An invite code that is unknown, used, revoked or expired. */
  bad_invite: 404,
  needs_weight: 409,
  needs_assessment: 409,
  plan_changed: 409,
  /** The plan must be resumed first. */
  plan_paused: 409,
  /** The pet's health rules out any budget but its vet's. */
  needs_vet: 409,
  already_member: 409,
  household_has_pets: 409,
  household_has_members: 409,
  owner_cannot_leave: 409,
  too_large: 413,
  throttled: 429,
  server_error: 500,
  mail_unavailable: 503,
  provider_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof STATUS_BY_CODE;

export const problem = z.object({
  code: z.enum(Object.keys(STATUS_BY_CODE) as ErrorCode[]),
  /** In English, for programs' authors. The app words each code itself. */
  message: z.string(),
  /** The dotted path of the value at fault, such as `entry.kg`. */
  field: z.string().optional(),
  retryAfterSeconds: z.int().optional(),
});
export type Problem = z.infer<typeof problem>;

export const errorReply = z.object({ error: problem });

export class Refusal extends Error {
  readonly problem: Problem;

  constructor(details: Problem) {
    super(details.message);
    this.name = 'Refusal';
    this.problem = details;
  }
}

export const refusal = (code: ErrorCode, message: string) => new Refusal({ code, message });

export const invalid = (field: string, message: string) =>
  new Refusal({ code: 'invalid', field, message });

/** Parses `value`, or refuses it naming the first field at fault. */
export function parseOrRefuse<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const field = issue?.path.join('.');
  throw new Refusal({ code: 'invalid', message: issue?.message ?? '', ...(field && { field }) });
}
