import { act, fireEvent, screen, waitFor } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { addCard } from '../fake/cards';
import { permission } from './support/camera';
import { addressBook, ALLOWED, expoContacts, resetContacts, UNASKED } from './support/expoContacts';
import { newPhone } from './support/launch';

jest.mock('expo-contacts', () => jest.requireActual('./support/expoContacts').expoContacts);
jest.mock('expo-camera', () => jest.requireActual('./support/camera').expoCamera);
jest.mock('expo-image-manipulator', () => jest.requireActual('./support/camera').expoImageManipulator);

const READ = { name: '오지훈', companyName: '(주)별하물류', title: '이사', mobile: '+821026284708' };
const cardsOn = (fake) => [...fake.world.cards.values()];

async function press(finding) {
  const element = await finding;
  await act(async () => fireEvent.press(element));
}
const tap = (text) => press(screen.findByText(text));

async function shoot(phone = newPhone()) {
  phone.fake.world.readings.push({ fields: READ, unsure: ['title'], corrected: ['mobile'] });
  phone.launch('/capture');
  await press(screen.findByLabelText('셔터'));
  return phone;
}

beforeEach(() => {
  permission.get.mockResolvedValue(ALLOWED);
  resetContacts();
});

test('Review marks doubtful and corrected fields, and saves to the book and the contacts', async () => {
  const { fake } = await shoot();
  expect(await screen.findByDisplayValue('010-2628-4708')).toBeVisible();
  expect(screen.getByText('확인 필요')).toBeVisible();
  expect(screen.getByText('자동 교정됨')).toBeVisible();
  await tap('공유 범위');
  await tap('나와 박도윤 팀장');
  await tap('팀장과 공유');
  await tap('저장');
  await waitFor(() =>
    expect([...addressBook.entries.values()]).toMatchObject([{ givenName: '지훈', jobTitle: '이사' }]),
  );
  expect(cardsOn(fake)).toMatchObject([{ ...READ, shareScope: 'lead' }]);
});

test('a failure in the contacts is told, and never undoes the saved card', async () => {
  jest.spyOn(expoContacts.Contact, 'create').mockRejectedValueOnce(new Error('No room'));
  const { fake } = await shoot();
  await screen.findByDisplayValue('오지훈');
  await tap('저장');
  expect(await screen.findByText('연락처에 저장하지 못했어요')).toBeOnTheScreen();
  expect(cardsOn(fake)).toHaveLength(1);
});

test('a doubtful reading does not replace a stored value unless it is ticked', async () => {
  const phone = newPhone();
  addCard(phone.fake.world, { ...READ, title: '부장', mobile: '+821028712290' });
  await shoot(phone);
  await tap('기존 명함 수정');
  await waitFor(() => expect(cardsOn(phone.fake)).toMatchObject([{ title: '부장', mobile: READ.mobile }]));
});

test('without the permission, the contacts switch gives way to a prompt that opens Settings', async () => {
  expoContacts.getPermissionsAsync.mockResolvedValue({
    granted: false,
    status: 'denied',
    canAskAgain: false,
  });
  newPhone().launch('/cards/new');
  await tap('연락처 접근 허용');
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(screen.queryByText('연락처에 저장')).toBeNull();
});

test('a permission request that throws leads to Open Settings', async () => {
  expoContacts.getPermissionsAsync.mockResolvedValue(UNASKED);
  expoContacts.requestPermissionsAsync.mockRejectedValue(new Error('Access denied'));
  newPhone().launch('/cards/import');
  await tap('허용하기');
  expect(await screen.findByText('설정 열기')).toBeVisible();
});

test('under limited access, more contacts can be opened to the import', async () => {
  expoContacts.getPermissionsAsync.mockResolvedValue({ ...ALLOWED, accessPrivileges: 'limited' });
  expoContacts.Contact.presentAccessPicker.mockImplementation(async () =>
    addressBook.add('1', { familyName: '홍', givenName: '길동' }),
  );
  newPhone().launch('/cards/import');
  await tap('더 고르기');
  await tap('홍길동');
  expect(screen.getByText('1명 가져오기')).toBeEnabled();
});

test('Save anyway does not carry over to a number that is typed afterwards', async () => {
  const phone = newPhone();
  addCard(phone.fake.world, READ);
  addCard(phone.fake.world, { name: '한서윤', mobile: '+821023456789' });
  await shoot(phone);
  await tap('그래도 새로 저장');
  fireEvent.changeText(await screen.findByLabelText('휴대폰'), '010-2345-6789');
  await tap('저장');
  expect(await screen.findByText('이미 저장된 명함이 2장 있어요')).toBeVisible();
  expect(cardsOn(phone.fake)).toHaveLength(2);
});
