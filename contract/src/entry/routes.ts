import { z } from 'zod';
import { route } from '../api/route';
import { Done, Instant, ShortText } from '../api/values';
import { JoinRequest, Me } from './models';

export const entryRoutes = {
  auth: {
    sendCode: route('anyone', 'POST', '/auth/phone', 'Text a 6-digit code to a mobile number')
      .input(z.object({ phone: ShortText }))
      .output(z.object({ phone: z.string(), expiresAt: Instant })),
    verify: route('anyone', 'POST', '/auth/verify', 'Trade the code for a session, as a token and a cookie')
      .input(z.object({ phone: ShortText, code: ShortText }))
      .output(z.object({ token: z.string() })),
    signOut: route('verified', 'DELETE', '/auth/session', 'End this session').output(Done),
  },
  membership: {
    lookUp: route('unsuspended', 'GET', '/company/lookup', 'Whether joining would create the company')
      .input(z.object({ bizNo: ShortText }))
      .output(z.object({ isNew: z.boolean() })),
    join: route('unsuspended', 'POST', '/company/join', 'Create a company, or ask to join one')
      .input(JoinRequest)
      .output(Me),
    leave: route('verified', 'POST', '/company/leave', 'Leave while pending, refused or suspended').output(
      Me,
    ),
  },
  me: {
    get: route('unsuspended', 'GET', '/me', 'The signed-in user and their company').output(Me),
    delete: route('verified', 'DELETE', '/me', 'Delete the account; the last user also closes the company')
      .input(z.object({ closeCompany: z.boolean().optional() }).optional())
      .output(Done),
  },
};
