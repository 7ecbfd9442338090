export { RecordsScreen as default } from '../../features/admin/RecordsScreen';
