import { addOns } from './addOns';
import { admin } from './admin';
import { boards } from './boards';
import { books } from './books';
import { callerCard } from './callerCard';
import { capture } from './capture';
import { card } from './card';
import { cardForm } from './cardForm';
import { common } from './common';
import { contacts } from './contacts';
import { directory } from './directory';
import { duplicates } from './duplicates';
import { entry } from './entry';
import { errors } from './errors';
import { forms } from './forms';
import { home } from './home';
import { importContacts } from './importContacts';
import { me } from './me';
import { myCard } from './myCard';
import { navigation } from './navigation';
import { points } from './points';
import { review } from './review';
import { send } from './send';
import { shareRequests } from './shareRequests';
import { sharing } from './sharing';

export const ko = {
  addOns,
  admin,
  boards,
  books,
  callerCard,
  capture,
  card,
  cardForm,
  common,
  contacts,
  directory,
  duplicates,
  entry,
  errors,
  forms,
  home,
  importContacts,
  me,
  myCard,
  navigation,
  points,
  review,
  send,
  shareRequests,
  sharing,
};

/** Korean sets the keys; each English file is typed against it. */
export type Messages = typeof ko;
