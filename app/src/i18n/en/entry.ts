import type { Messages } from '../ko';

export const entry: Messages['entry'] = {
  title: 'Get started',
  current: 'Now',
  phone: {
    heading: 'Start with your\nmobile number',
    text: 'No sign-up. Capture business cards and keep them with your team.',
    label: 'Mobile number',
    submit: 'Send code',
  },
  code: {
    heading: 'Enter the code\nwe texted you',
    text: 'We sent 6 digits to {{phone}}.',
    label: 'Code',
    ahead: '6 digits by text',
    attemptsLeft: 'Tries left: {{attemptsLeft}}',
    resend: 'Send again',
    resent: 'A new code is on its way',
  },
  company: {
    heading: 'Which company\ndo you work for?',
    text: 'We verify it by its business registration number.',
    label: 'Company',
    ahead: 'Number and name',
    bizNo: 'Business number',
    name: 'Your name',
    nameRequired: 'Enter the name that colleagues know you by.',
    companyName: 'Company name',
    companyNameHint: 'Leave it empty to use your own name.',
    isNew: 'This company is new here, so you will be its admin.',
    exists: 'This company is already here. You can start once its admin approves you.',
    create: 'Create company',
    ask: 'Ask to join',
  },
  pending: {
    heading: 'Waiting for your\nadmin’s approval',
    text: 'You asked to join {{company}}. This screen moves on by itself, and your request stands if you close the app.',
    state: 'Awaiting approval',
  },
  refused: {
    heading: 'Your request\nwas not approved',
    text: 'Ask the admin of {{company}}, or join another company.',
    state: 'Refused',
  },
  suspended: {
    heading: 'Your account\nis suspended',
    text: 'Contact your company’s admin. If you have moved on, you can join your new company.',
    state: 'Suspended',
  },
  leave: {
    action: 'Join another company',
    title: 'Leave this company?',
    text: 'Any cards that you saved stay with it. To come back, you will need approval again.',
    confirm: 'Leave',
  },
};
