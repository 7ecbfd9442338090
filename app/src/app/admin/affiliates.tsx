export { AffiliatesScreen as default } from '../../features/affiliates/AffiliatesScreen';
