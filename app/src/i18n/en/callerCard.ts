import type { Messages } from '../ko';

export const callerCard: Messages['callerCard'] = {
  setting: 'Show the card of a caller',
  intro:
    'When a card that you can open calls, you see its name, company and title. The calling number never leaves your phone.',
  notWorking: 'Nothing shows until it has its permission.',
  partly: 'Some calls will not show, for want of a permission.',
  review: 'Permissions',
  allow: 'Allow',
  allowed: 'Allowed',
  screening: {
    name: 'Caller ID app (required)',
    why: 'Only one app can be this, so it replaces your spam blocker. It blocks no call.',
  },
  overlay: { name: 'Display over other apps', why: 'Shows the card above the call screen.' },
  notifications: { name: 'Notifications', why: 'On the lock screen the card comes as a notification.' },
  contacts: { name: 'Contacts', why: 'Lets it show for numbers that are in your contacts too.' },
};
