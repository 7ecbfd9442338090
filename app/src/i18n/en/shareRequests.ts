import type { Messages } from '../ko';

export const shareRequests: Messages['shareRequests'] = {
  title: 'Share requests',
  waiting: 'Share requests to answer',
  ask: 'Request share',
  askFor: 'Request share: {{name}}',
  asked: 'Requested',
  tray: { waiting: 'Received', answered: 'Answered', sent: 'Sent' },
  askedBy: 'Asked by {{name}}',
  approve: 'Approve',
  refuse: 'Refuse',
  state: { open: 'Waiting', approved: 'Approved', refused: 'Refused' },
  decided: { approved: 'Shared with {{name}}', refused: 'Refused the request from {{name}}' },
  empty: { waiting: 'No requests to answer', answered: 'No requests answered', sent: 'No requests sent' },
  emptyHint: {
    received: 'When a colleague asks for one of your cards, you answer here.',
    sent: 'Ask for a locked card in Team or Company.',
  },
};
