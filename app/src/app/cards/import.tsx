export { ImportScreen as default } from '../../features/importContacts/ImportScreen';
