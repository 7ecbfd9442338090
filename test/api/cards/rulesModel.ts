// The rules of who sees a card, in their plainest form. It shares no code with the server.

export interface ModelUser {
  id: string;
  companyId: string;
  teamId: string | null;
  status: string;
}

export interface ModelCard {
  id: string;
  name: string;
  /** Stands in its title, memo, tags and e-mail address, and nowhere else. */
  secret: string;
  imageKey: string;
  photoKey: string;
  owner: ModelUser;
  scope: string;
  listed: Set<ModelUser>;
  bookmarkers: Set<ModelUser>;
  inOwnersBook: boolean;
  deleted: boolean;
}

export class RulesModel<User extends ModelUser> {
  users: User[] = [];
  cards: (ModelCard & { owner: User })[] = [];
  leadOfTeam = new Map<string | null, User | undefined>();

  private seesThroughTeam(user: ModelUser, { scope, owner }: ModelCard) {
    if (!owner.teamId) return false;
    const leads = this.leadOfTeam.get(owner.teamId) === user;
    return scope === 'lead' ? leads : scope === 'team' && (leads || user.teamId === owner.teamId);
  }

  exists(user: ModelUser, card: ModelCard) {
    return !card.deleted && card.owner.companyId === user.companyId;
  }

  opens(user: ModelUser, card: ModelCard) {
    const granted = card.owner === user || card.scope === 'company' || card.listed.has(user);
    return this.exists(user, card) && (granted || this.seesThroughTeam(user, card));
  }

  book(user: ModelUser, book: string) {
    return this.cards.filter((card) => {
      if (!this.exists(user, card)) return false;
      if (book === 'company') return true;
      if (book === 'team') return user.teamId !== null && card.owner.teamId === user.teamId;
      if (card.owner === user) return card.inOwnersBook || card.scope === 'private';
      return card.listed.has(user) || card.bookmarkers.has(user);
    });
  }

  share(card: ModelCard, scope: string, people: ModelUser[]) {
    card.scope = scope;
    const accepted = (user: ModelUser) =>
      user !== card.owner && (user.status === 'active' || card.listed.has(user));
    card.listed = new Set(scope === 'private' ? [] : people.filter(accepted));
  }

  approve(card: ModelCard, requester: ModelUser) {
    card.listed.add(requester);
    if (card.scope === 'private') card.scope = 'custom';
  }

  handOver(from: User, to: User) {
    for (const card of this.cards.filter(({ owner, deleted }) => owner === from && !deleted)) {
      const sawThroughTeam = this.users.filter(
        (user) => user.status === 'active' && this.seesThroughTeam(user, card),
      );
      Object.assign(card, { owner: to, inOwnersBook: true });
      card.listed.delete(to);
      card.bookmarkers.delete(to);
      for (const user of sawThroughTeam) if (!this.opens(user, card)) card.listed.add(user);
    }
  }
}
