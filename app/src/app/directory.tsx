export { DirectoryScreen as default } from '../features/directory/DirectoryScreen';
