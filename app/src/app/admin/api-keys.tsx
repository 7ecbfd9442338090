export { ApiKeysScreen as default } from '../../features/admin/ApiKeysScreen';
