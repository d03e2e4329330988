// Invite codes: made to be read aloud and typed on a phone.
import { z } from 'zod';
import { invite } from '../model/household';

/** No 0, 1, I, L, O or U, which are mistaken for others. */
export const INVITE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTVWXYZ';
export const INVITE_CODE_LENGTH = 8;
export const INVITE_DAYS = 7;

export const inviteCode = z
  .string()
  .max(40)
  .overwrite((typed) => typed.toUpperCase().replace(/[\s\u2010-\u2015-]/g, ''))
  .length(INVITE_CODE_LENGTH, `Must have ${INVITE_CODE_LENGTH} letters and digits`);

export const formatInviteCode = (code: string) => `${code.slice(0, 4)}-${code.slice(4)}`;

export const newInvite = invite.extend({ code: z.string(), link: z.string() });
export type NewInvite = z.infer<typeof newInvite>;

export const inviteAcceptance = z.object({ code: inviteCode });
