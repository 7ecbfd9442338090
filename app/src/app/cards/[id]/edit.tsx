export { EditCardScreen as default } from '../../../features/review/EditCardScreen';
