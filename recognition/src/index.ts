export { RecognitionError } from './errors';
export { createRecogniser, type Recogniser, type RecogniserOptions } from './recogniser';
export type { CardReading, CardText, RecognisedCard, TextLine } from './types';
