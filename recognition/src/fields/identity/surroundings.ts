/** What the rest of the card says about who and what it is for. */
export interface Surroundings {
  /** The size of the card's ordinary print. */
  ordinarySize: number;
  isKorean: boolean;
  /** The e-mail address up to its @, or nothing. */
  mailbox: string;
  /** The names in the card's own domains: hanbit for hanbit.co.kr. Public mail services are left out. */
  domainNames: string[];
}
