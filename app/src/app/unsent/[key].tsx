export { UnsentScreen as default } from '../../features/review/UnsentScreen';
