interface Written {
  anonymous: boolean;
  authorId: string;
  authorName: string;
}

type Signed<Row> = Omit<Row, 'authorId' | 'authorName'> & {
  authorId: string | null;
  authorName: string | null;
  mine: boolean;
};

/** Every post and comment passes through here on its way out, so that an anonymous one names nobody. */
export function signedFor<Row extends Written>(reader: { id: string }, row: Row): Signed<Row> {
  return {
    ...row,
    mine: row.authorId === reader.id,
    ...(row.anonymous && { authorId: null, authorName: null }),
  };
}
