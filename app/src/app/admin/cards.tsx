export { AllCardsScreen as default } from '../../features/admin/cards/AllCardsScreen';
