export { IntroScreen as default } from '../features/company/IntroScreen';
