export { ManualCardScreen as default } from '../../features/review/ManualCardScreen';
