export { PostScreen as default } from '../../features/boards/PostScreen';
