import type { Messages } from '../ko';

export const addOns: Messages['addOns'] = {
  title: 'Shortcuts',
  myCard: 'My card',
  cannotOpen: 'This cannot be opened on this device',
  cannotOpenHint: 'Ask an admin to add its store page or web page.',
  edit: 'Edit shortcuts',
  addService: 'Built-in service',
  addOutside: 'App or web page',
  moveUp: 'Move {{name}} up',
  moveDown: 'Move {{name}} down',
  remove: 'Remove',
  removeQuestion: 'Remove {{name}} from everyone’s Home?',
  label: 'Label',
  icon: 'Icon',
  howItOpens: 'A tap tries the app, then its store page, then the web page. A PC opens the web page.',
  links: {
    deepLink: 'App link',
    iosStoreUrl: 'App Store page',
    androidStoreUrl: 'Google Play page',
    webUrl: 'Web address',
  },
  noLink: 'Enter at least one link.',
  badLink: 'This link cannot be used. Enter one like {{example}} without spaces.',
};
