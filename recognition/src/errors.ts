import type { RecognitionFailure } from '@inyeon/contract';

const MESSAGES: Record<RecognitionFailure, string> = {
  not_an_image: 'The file is not a complete JPEG, PNG, WebP or HEIC image.',
  image_too_large: 'The photo is too large.',
  no_text: 'No text was found in the photo.',
  too_blurred: 'The photo is too blurred to read.',
};

/** The photo itself is at fault, so reading it again would fail again. */
export class RecognitionError extends Error {
  override readonly name = 'RecognitionError';

  constructor(
    readonly code: RecognitionFailure,
    options?: ErrorOptions,
  ) {
    super(MESSAGES[code], options);
  }
}
