import type { Messages } from '../ko';

export const myCard: Messages['myCard'] = {
  title: 'My card',
  edit: 'Edit my card',
  send: 'Send my card',
  qr: 'QR code',
  qrHint: 'Any phone camera reads it and offers to save the contact.',
  qrTooLong: 'This is too much for a QR code. Choose fewer fields.',
  searchable: 'Let other users find me',
  searchableHint: 'They see name, company and title.',
  exchanges: {
    search: 'Find users by name or company',
    searchHint: 'Only users who allow it are found.',
    received: 'Received',
    sent: 'Sent',
    empty: 'No requests',
    emptyHint: 'Find a user and ask. When they accept, each of you gets the other’s card.',
    request: 'Ask to exchange',
    accept: 'Accept',
    decline: 'Decline',
    settle: 'Check duplicate',
    states: { sent: 'Requested', accepted: 'Exchanged', declined: 'Declined' },
  },
};
