export { PointsRuleScreen as default } from '../../features/admin/PointsRuleScreen';
