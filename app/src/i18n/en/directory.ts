import type { Messages } from '../ko';

export const directory: Messages['directory'] = {
  search: 'Search by name, team or number',
  call: 'Call {{name}}',
  save: 'Save {{name}} to contacts',
  intro: {
    title: 'About us',
    send: 'Send the introduction',
    edit: 'Write the introduction',
    empty: 'No introduction yet',
    emptyText: 'Once an admin writes one, you can read it and send it to customers.',
  },
};
