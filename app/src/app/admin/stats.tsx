export { StatisticsScreen as default } from '../../features/admin/statistics/StatisticsScreen';
