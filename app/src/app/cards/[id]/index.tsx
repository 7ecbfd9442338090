export { CardScreen as default } from '../../../features/cardDetail/CardScreen';
