import type { Messages } from '../ko';

export const review: Messages['review'] = {
  title: 'Review card',
  titleInRun: 'Review {{position}} of {{total}}',
  manualTitle: 'New card',
  editTitle: 'Edit card',
  unsentTitle: 'Needs attention',
  retake: 'Retake',
  skip: 'Skip',
  inMyBook: 'Save to my book',
  toContacts: 'Save to contacts',
  saveAndNext: 'Save and next',
  saveToContactsOnly: 'Save to contacts only',
  nowhere: 'This card would be kept nowhere. Turn on Save to my book, or share it.',
  discard: {
    action: 'Discard this card',
    title: 'Discard without saving?',
    body: 'The unsaved photo and details will be lost.',
    confirm: 'Discard',
  },
  repeat: 'You have already shot this person’s card.',
  request: {
    open: 'You asked for this card. Your photo stays in the queue meanwhile.',
    approved: 'Your request was approved. You can use the existing card now.',
    refused: 'Your request was refused. You can save your own card or discard it.',
  },
  finished: {
    title: 'This card is already dealt with',
    body: 'Saved cards are in the card books.',
    action: 'Open the card books',
  },
  notOwner: { title: 'You cannot edit this card', body: 'Only the person who saved a card can edit it.' },
};
