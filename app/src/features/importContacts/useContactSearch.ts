import { searchTerms, searchTextOf } from '@inyeon/contract';
import { useEffect, useMemo } from 'react';
import type { PhoneContact } from '../../services/contacts/phoneContacts';

const CONTACTS_AT_A_TIME = 250;
const texts = new WeakMap<PhoneContact, string>();

function textOf(contact: PhoneContact): string {
  const text = texts.get(contact) ?? searchTextOf(contact).full;
  texts.set(contact, text);
  return text;
}

/** The contacts that match. Their texts are made between frames, so that neither opening nor typing waits. */
export function useContactSearch(contacts: PhoneContact[], query: string): PhoneContact[] {
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout>;
    function prepareFrom(start: number): void {
      const end = start + CONTACTS_AT_A_TIME;
      contacts.slice(start, end).forEach(textOf);
      if (end < contacts.length) timer = setTimeout(() => prepareFrom(end));
    }
    prepareFrom(0);
    return () => clearTimeout(timer);
  }, [contacts]);

  return useMemo(() => {
    const terms = searchTerms(query);
    return contacts.filter((contact) => terms.every((term) => textOf(contact).includes(term)));
  }, [contacts, query]);
}
