import type { Messages } from '../ko';

export const home: Messages['home'] = {
  verified: 'Verified business',
  points: '{{points, number}} P',
  search: 'Search cards',
  capture: 'Capture a card',
  byHand: 'Type in',
  import: 'Import',
};
