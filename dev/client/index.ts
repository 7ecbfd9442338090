import { deviceServices, startApp } from '@inyeon/app';
import { WIDTHS } from '@inyeon/app/theme/tokens';
import { Dimensions, Platform } from 'react-native';
import { createAddressBook } from './addressBook';
import { pollingPush } from './pollingPush';
import { sampleCards } from './sampleCards';
import { serverUrl } from './serverUrl';
import { TestLogins } from './TestLogins';

// A narrow browser window stands in for a phone.
const asPhone = Platform.OS !== 'web' || Dimensions.get('window').width < WIDTHS.wide;

const device = deviceServices(serverUrl);

startApp({
  ...device,
  ...(asPhone && Platform.OS === 'web' && { contacts: createAddressBook() }),
  push: pollingPush(device),
  canCapture: asPhone,
  sampleCards,
  EntryAid: TestLogins,
});
