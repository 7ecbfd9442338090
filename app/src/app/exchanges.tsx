export { ExchangesScreen as default } from '../features/exchanges/ExchangesScreen';
