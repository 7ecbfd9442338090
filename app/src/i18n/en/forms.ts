import type { Messages } from '../ko';

export const forms: Messages['forms'] = {
  upload: 'Upload files',
  fileCount_one: '{{count, number}} file',
  fileCount_other: '{{count, number}} files',
  empty: 'No forms yet',
  emptyHint: 'Upload any number of files, each up to {{size}}.',
  whichFolder: 'Which folder?',
  folder: 'Folder name',
  folderHint: 'A new name makes a new folder.',
  chooseFiles: 'Choose files',
  delete: 'Delete {{name}}',
  deleteQuestion: 'Delete “{{name}}”?',
  deleteHint: 'Nobody in the company will be able to download it.',
  download: 'Download {{name}}',
};
