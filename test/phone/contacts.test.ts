import { deviceContacts } from '@inyeon/app/services/contacts/deviceContacts';
import { addressBook, resetContacts } from './support/expoContacts';

jest.mock('expo-contacts', () => jest.requireActual('./support/expoContacts').expoContacts);

const CARD = {
  name: '남궁현',
  companyName: '한울타리건축',
  title: '소장',
  mobile: '+821020000102',
  fax: '+8223456789',
  memo: '3월 전시회',
};
const stored = () => [...addressBook.entries.values()];
const savedOnce = async () => ({ ...CARD, id: await deviceContacts.save(CARD, { uri: 'file:///card.jpg' }) });

beforeEach(resetContacts);

test('a card is saved with its image, company, title and note', async () => {
  await savedOnce();
  expect(stored()).toMatchObject([
    {
      familyName: '남궁',
      givenName: '현',
      company: '한울타리건축',
      jobTitle: '소장',
      phones: [
        { label: 'mobile', number: '010-2000-0102' },
        { label: 'faxWork', number: '02-345-6789' },
      ],
      image: 'file:///card.jpg',
      note: '3월 전시회',
    },
  ]);
});

test('saving again updates that contact, and keeps what the user added to it', async () => {
  const earlier = await savedOnce();
  const [contact] = stored();
  contact.phones.push({ id: '7', label: 'home', number: '031-222-3333' });
  contact.note = `생일 5월\n${contact.note}`;
  await deviceContacts.save(
    { ...CARD, title: '대표', mobile: '+821020000999', fax: null, memo: '승진' },
    null,
    earlier,
  );
  expect(stored()).toMatchObject([
    {
      jobTitle: '대표',
      phones: [{ number: '010-2000-0999' }, { id: '7' }],
      note: '생일 5월\n승진',
      image: 'file:///card.jpg',
    },
  ]);
});

test('a contact that was deleted is added anew, and a stranger who has its id is left alone', async () => {
  const earlier = await savedOnce();
  addressBook.entries.clear();
  expect(await deviceContacts.save(CARD, null, earlier)).not.toBe(earlier.id);

  addressBook.add(earlier.id, { givenName: '엄마' });
  await deviceContacts.save(CARD, null, earlier);
  expect(addressBook.entries.get(earlier.id)).toMatchObject({ givenName: '엄마', phones: [] });
});

test("without Apple's entitlement, all but the note is saved and updated", async () => {
  addressBook.allowsNotes = false;
  await deviceContacts.save({ ...CARD, title: '대표' }, null, await savedOnce());
  expect(stored()).toMatchObject([{ jobTitle: '대표', note: null }]);
});

test('a contact is listed in the fields of a card, with its spare number in the memo', async () => {
  const phones = [
    { label: 'mobile', number: '010-2345-6789' },
    { label: 'home', number: '010-9876-5432' },
    { label: 'faxWork', number: '02-345-6789' },
  ];
  const addresses = [{ label: 'work', street: '테헤란로 1', city: '강남구', state: '서울' }];
  addressBook.add('1', { familyName: '홍', givenName: '길동', phones, addresses });
  expect(await deviceContacts.addressBook.list()).toEqual([
    {
      id: '1',
      name: '홍길동',
      mobile: '010-2345-6789',
      fax: '02-345-6789',
      address: '서울 강남구 테헤란로 1',
      memo: '010-9876-5432',
    },
  ]);
});
