import type { ContactField, Region } from '@inyeon/contract';

/** One run of printed text on the flattened, upright card. */
export interface TextLine {
  text: string;
  /** From 0 to 1, for each UTF-16 unit of `text`. */
  confidences: number[];
  /** The middle of each UTF-16 unit of `text`, in pixels from the card's left edge. */
  centres: number[];
  /** In pixels of the flattened card. */
  box: { left: number; top: number; width: number; height: number };
}

/** Everything that was read from a photo, before any of it is given a meaning. */
export interface CardText {
  width: number;
  height: number;
  lines: TextLine[];
  /** The contents of the QR codes on the card. */
  codes: string[];
}

export interface CardReading {
  fields: Partial<Record<ContactField, string>>;
  /** Fields that a person should check against the photo. */
  unsure: ContactField[];
  /** Fields in which a misread character was put right. */
  corrected: ContactField[];
  regions: Partial<Record<ContactField, Region>>;
  /** Printed text that no field took, such as a second number or a slogan. */
  unusedLines: { text: string; region: Region }[];
}

export interface RecognisedCard extends CardReading {
  /** JPEGs of the card alone, flattened and upright. */
  image: Buffer;
  thumbnail: Buffer;
}
