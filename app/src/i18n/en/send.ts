import type { Messages } from '../ko';

export const send: Messages['send'] = {
  title: 'Send card',
  fields: 'What to send',
  preview: 'Preview',
  noMemo: 'The memo is never sent.',
  imageShowsAll: 'The image shows everything printed on the card.',
  way: {
    sms: 'Text',
    messenger: 'Chat app',
    copy: 'Copy text',
    image: 'Image',
    vcard: 'vCard',
    email: 'E-mail',
  },
  recipient: 'Recipient’s e-mail',
  notAnAddress: 'Write one address, like name@example.com.',
  didYouMean: 'We corrected the address. Send again if it is right.',
  sendEmail: 'Send e-mail',
  otherWays: 'Other ways',
  emailed: 'Sent to {{to}}',
  copied: 'Copied',
  failed: 'That could not be sent',
  failedHint: 'Try another way of sending it.',
};
