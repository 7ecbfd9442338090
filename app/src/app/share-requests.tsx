export { ShareRequestsScreen as default } from '../features/shareRequests/ShareRequestsScreen';
