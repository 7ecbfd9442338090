import { deviceTransport } from '@inyeon/app/services/api/deviceTransport';
import { imageFiles } from '@inyeon/app/services/cards/imageFiles';
import { File as DeviceFile } from 'expo-file-system';
import { fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { sendSMSAsync } from 'expo-sms';
import { Linking, Share } from 'react-native';
import { addCard } from '../fake/cards';
import { newPhone } from './support/launch';

jest.mock('expo-sms', () => ({
  isAvailableAsync: async () => true,
  sendSMSAsync: jest.fn(async () => ({ result: 'unknown' })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

const HAN = {
  name: '한서윤',
  companyName: '(주)가람솔테크',
  mobile: '+821021234567',
  email: 'han@example.com',
  memo: '단가 협상 중',
};

const press = async (name: string | RegExp, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

test('a book lists and finds cards, and a card’s number dials', async () => {
  const { fake, launch } = newPhone();
  addCard(fake.world, HAN);
  addCard(fake.world, { name: '오지훈', companyName: '(주)별하물류' });
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  launch('/cards');

  await screen.findByText('오지훈');
  fireEvent.changeText(screen.getByLabelText('이름, 회사, 전화번호 검색'), 'ㅎㅅㅇ');
  await waitFor(() => expect(screen).toHaveSearchParams({ q: 'ㅎㅅㅇ' }));
  await press(/^한서윤/);
  await press(/010-2123-4567 전화 걸기/);
  expect(openURL).toHaveBeenCalledWith('tel:+821021234567');
});

test('a book that cannot be fetched says so, and loads when tried again', async () => {
  const { fake, launch } = newPhone();
  addCard(fake.world, HAN);
  fake.fail('internal', { on: 'GET /cards' });
  launch('/cards');

  const retry = await screen.findByRole('button', { name: '다시 시도' });
  fake.recover();
  fireEvent.press(retry);
  expect(await screen.findByText(HAN.name)).toBeOnTheScreen();
});

test('a card goes out by text message, messenger and vCard with the chosen fields and no memo', async () => {
  const { fake, launch } = newPhone({
    transport: { ...deviceTransport, fetch: (...request) => fake.fetch(...request) },
  });
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  launch(`/cards/${addCard(fake.world, HAN).id}`);
  const message = '한서윤\n(주)가람솔테크\n휴대폰: 010-2123-4567';

  await press('명함 보내기');
  await press('이메일', 'checkbox');
  await press('문자');
  await waitFor(() => expect(sendSMSAsync).toHaveBeenCalledWith([], message));
  await press('메신저');
  expect(share).toHaveBeenCalledWith({ message });

  await press('연락처 파일');
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  const [uri, { mimeType }] = jest.mocked(shareAsync).mock.lastCall;
  expect([uri, mimeType]).toEqual([expect.stringMatching(/^file:.*\.vcf$/), 'text/x-vcard']);
  const vCard = await new DeviceFile(uri).text();
  expect(vCard).toContain(HAN.mobile);
  expect(vCard).not.toMatch(/EMAIL|NOTE/);
});

test('a mistyped e-mail address is shown corrected before the card is sent to it', async () => {
  const { fake, launch } = newPhone();
  fake.world.me.canSendEmail = true;
  launch(`/cards/${addCard(fake.world, HAN).id}`);

  await press('명함 보내기');
  await press('이메일');
  fireEvent.changeText(await screen.findByLabelText('받는 사람 이메일'), ' Kim@Example.con');
  await press('이메일 보내기');
  await screen.findByDisplayValue('kim@example.com');
  expect(fake.requests.join()).not.toContain('/email');
  await press('이메일 보내기');
  expect(await screen.findByText('kim@example.com 주소로 보냈어요')).toBeOnTheScreen();
});

test('a card’s image is downloaded once, and its file goes when the card does', async () => {
  const download = jest.fn(async () => new Response('picture'));
  const uri = await imageFiles.open('withdrawn', download);
  await imageFiles.open('withdrawn', download);
  expect(download).toHaveBeenCalledTimes(1);

  const keptUri = await imageFiles.open('kept', download);
  await imageFiles.keepOnly(['kept']);
  expect([uri, keptUri].map((each) => new DeviceFile(each).exists)).toEqual([false, true]);
});
