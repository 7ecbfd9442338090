import type {
  ContactsAccess,
  PhoneContact,
  PhoneContacts,
} from '@inyeon/app/services/contacts/phoneContacts';

const PEOPLE: Omit<PhoneContact, 'id'>[] = [
  {
    name: '강다인',
    companyName: '(주)새벽별식품',
    title: '대리',
    mobile: '010-2000-0101',
    email: 'dain@example.com',
  },
  {
    name: '남궁현',
    companyName: '한울타리건축',
    title: '소장',
    mobile: '010-2000-0102',
    memo: '사옥 리모델링 담당',
  },
  // The same person twice, as in most address books, to show what an import does with a duplicate.
  { name: '남궁 소장님', mobile: '+82 10 2000 0102' },
  { name: '도경수', companyName: '세무법인 바른셈', title: '세무사', phone: '02-2000-0103' },
  { companyName: '번개퀵서비스', phone: '02-2000-0104' },
  { name: '서보람', mobile: '010-2000-0105' },
  { name: 'Olivia Marsh', companyName: 'Northgate Trading', title: 'Buyer', email: 'olivia@example.com' },
  { mobile: '010-2000-0106' },
];

/** A phone's contacts, for the phone app in a browser. They last until a reload; `?contacts=N` adds N. */
export function createAddressBook(): PhoneContacts {
  const length = Number(new URLSearchParams(location.search).get('contacts'));
  const crowd = Array.from({ length }, (_, serial) => ({
    ...PEOPLE[serial % PEOPLE.length],
    name: `고객${serial}`,
    mobile: `010-${30_000_000 + serial}`,
    email: null,
  }));
  const contacts = new Map([...PEOPLE, ...crowd].map((person, index) => [String(index), person]));
  let access: ContactsAccess = 'unasked';
  return {
    access: async () => access,
    requestAccess: async () => (access = 'granted'),
    async save(details, _image, earlier) {
      const id = earlier && contacts.has(earlier.id) ? earlier.id : `${Date.now()}-${contacts.size}`;
      contacts.set(id, details);
      return id;
    },
    addressBook: {
      list: async () => [...contacts].map(([id, details]) => ({ ...details, id })),
      allowMore: async () => {},
    },
  };
}
