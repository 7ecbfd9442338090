import type { Messages } from '../ko';

export const me: Messages['me'] = {
  company: 'Company',
  settings: 'Settings',
  about: 'About',
  account: 'Account',
  appearance: 'Appearance',
  appearances: { system: 'Auto', light: 'Light', dark: 'Dark' },
  language: 'Language',
  legal: { terms: 'Terms of use', privacy: 'Privacy policy' },
  version: 'Version',
  signOut: {
    action: 'Sign out',
    title: 'Sign out?',
    text: 'You can come back by verifying your phone number.',
  },
  deleteAccount: {
    action: 'Delete account',
    title: 'Delete your account?',
    text: 'Your phone number and your own card are erased for good. Customer cards that you saved stay with the company, to be handed over.',
    done: 'Your account is deleted',
  },
  closeCompany: {
    title: 'This also closes the company',
    text: 'You are its last user. Once your account is deleted, nobody can open its cards, posts and files, and they are erased after {{days}} days. Export the cards that you need first.',
    export: 'Export cards first',
    confirm: 'Close company and delete account',
  },
};
