export { AdminMenuScreen as default } from '../../features/admin/AdminMenuScreen';
