import type { Messages } from '../ko';

export const points: Messages['points'] = {
  title: 'My points',
  balance: 'Balance',
  rate: 'Each new customer card earns {{points}} P.',
  noRate: 'Your company gives no points at present.',
  ledger: 'Ledger',
  credited: 'New card',
  reversed: 'Card deleted',
  unnamedCard: 'Deleted card',
  empty: 'No points yet',
};
