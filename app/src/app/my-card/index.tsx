export { MyCardScreen as default } from '../../features/myCard/MyCardScreen';
