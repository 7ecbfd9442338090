export { DesignScreen as default } from '../../features/admin/design/DesignScreen';
