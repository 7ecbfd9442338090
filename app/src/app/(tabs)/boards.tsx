export { BoardsScreen as default } from '../../features/boards/BoardsScreen';
