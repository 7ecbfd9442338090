import type { Candidate, Card, CardSource } from '@inyeon/contract';
import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { newId } from '../../services/newId';
import { useOutbox } from '../../services/outbox/OutboxProvider';
import type { CardForm } from '../cardForm/useCardForm';
import { useSubmitCard } from '../cardForm/useSubmitCard';
import { useSaveToContacts } from '../contacts/useSaveToContacts';
import type { ContactSubject } from '../contacts/useSaveToContacts';
import { keysOf, useDuplicateCheck } from '../duplicates/useDuplicateCheck';
import { destinationOf } from './destination';
import type { Destination } from './destination';
import { useSaveDefaults } from './useSaveDefaults';
import type { SaveOptions } from './useSaveDefaults';

/** A card that is not saved yet: a capture, a manual card, or a save that the server refused. */
export interface UnsavedCard {
  id?: string;
  source: CardSource;
  captureId?: string;
  image?: Pick<ContactSubject, 'imageKey' | 'imageUri'>;
  /** The cards that are known to match the form as it starts. */
  candidates?: Candidate[];
  /** In place of the remembered ones. */
  options?: SaveOptions;
  /** The key of its refused save in the outbox. */
  replaces?: string;
}

export interface SaveFlow {
  options: SaveOptions;
  destination: Destination;
  candidates: Candidate[];
  /** The duplicate panel has the place of the fields. */
  isComparing: boolean;
  isSavingAnyway: boolean;
  isSaving: boolean;
  choose(options: Partial<SaveOptions>): void;
  checkDuplicates(): void;
  compare(): void;
  showFields(): void;
  save(): void;
  saveAnyway(dupOfId: string): void;
  settled(card: Card | null): void;
}

interface PanelState {
  /** The candidates that the user has been shown and has moved on from. */
  seen: string[];
  /** It holds only for the details that it was chosen for, since it lets a save past the server's check. */
  anyway?: { dupOfId: string; keys: string };
  stoppedSave?: boolean;
}

/** Takes a new card from its form, through the duplicate check, to the books and the phone's contacts. */
export function useSaveFlow(form: CardForm, unsaved: UnsavedCard, onDone: () => void): SaveFlow {
  const { source, captureId, replaces } = unsaved;
  const outbox = useOutbox();
  const submit = useSubmitCard();
  const contacts = useSaveToContacts();
  const [id] = useState(unsaved.id ?? newId);
  const [defaults, remember] = useSaveDefaults();
  const [chosen, setChosen] = useState<Partial<SaveOptions>>(unsaved.options ?? {});
  const { candidates, check, found } = useDuplicateCheck(id, form.start, unsaved.candidates);
  const [panel, setPanel] = useState<PanelState>({ seen: [] });
  const { isSubmitting } = useFormState({ control: form.fields.control });
  const options = { ...defaults, ...chosen };
  const toContacts = options.toContacts && contacts.canSave;
  const destination = destinationOf({ ...options, toContacts });
  const ids = candidates.map((candidate) => candidate.id);
  const accepted = (): string | undefined =>
    panel.anyway?.keys === keysOf(form.content()) ? panel.anyway.dupOfId : undefined;

  function finish(person?: ContactSubject): void {
    form.finish();
    onDone();
    if (person && toContacts) void contacts.save(person, { quiet: true });
  }

  async function saveToContactsOnly(): Promise<void> {
    if (!(await contacts.save({ ...form.content(), ...unsaved.image, id }))) return;
    if (replaces) outbox.drop(replaces);
    if (captureId) outbox.enqueue({ kind: 'discard', input: { id: captureId } });
    finish();
  }

  async function saveToBooks(dupOfId?: string): Promise<void> {
    const content = form.content();
    const { sharing, inMyBook } = options;
    const updatedAt = new Date().toISOString();
    const input = { ...content, ...sharing, inMyBook, id, source, captureId, dupOfId, updatedAt };
    const { kept, card, candidates: matches } = await submit({ kind: 'save', input }, replaces);
    if (kept) return finish(card ?? { ...content, ...unsaved.image, id });
    if (!matches) return;
    found(content, matches);
    setPanel({ seen: [], stoppedSave: true });
  }

  const save = (dupOfId = accepted()): void =>
    void form.fields.handleSubmit(() =>
      destination === 'books' ? saveToBooks(dupOfId) : saveToContactsOnly(),
    )();

  return {
    options,
    destination,
    candidates,
    isComparing: ids.some((each) => !panel.seen.includes(each)),
    isSavingAnyway: accepted() !== undefined,
    isSaving: isSubmitting || form.isFinished,
    choose(change) {
      setChosen({ ...chosen, ...change });
      remember(change);
    },
    checkDuplicates: () => void check(form.content()),
    compare: () => setPanel({ seen: [] }),
    showFields: () => setPanel({ seen: ids }),
    save: () => save(),
    // The fields and the scope have yet to be seen, unless it was Save that led to the panel.
    saveAnyway: (dupOfId) =>
      panel.stoppedSave
        ? save(dupOfId)
        : setPanel({ seen: ids, anyway: { dupOfId, keys: keysOf(form.content()) } }),
    settled: (card) => (card ? finish(card) : onDone()),
  };
}
