const MEGABYTE = 1024 * 1024;

export const LIMITS = {
  photoBytes: 25 * MEGABYTE,
  photoPixels: 110_000_000,
  fileBytes: 100 * MEGABYTE,
  jsonBytes: MEGABYTE,
  fieldLength: 500,
  longTextLength: 20_000,
  tagsPerCard: 30,
  tagLength: 50,
  importContacts: 20_000,
  batchPhotos: 100,
  attachmentsPerPost: 20,
  recognitionsPerHour: 1_000,
  codeSeconds: 180,
  codeAttempts: 5,
  pageSize: 200,
  selectedCards: 1_000,
  pointsPerNewCard: 1_000,
  daysUntilErased: 30,
} as const;
