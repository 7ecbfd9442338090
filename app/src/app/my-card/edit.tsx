export { EditMyCardScreen as default } from '../../features/myCard/EditMyCardScreen';
