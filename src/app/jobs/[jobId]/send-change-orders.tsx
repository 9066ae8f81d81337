export { SendChangeOrdersScreen as default } from '../../../features/reports/SendChangeOrdersScreen';
