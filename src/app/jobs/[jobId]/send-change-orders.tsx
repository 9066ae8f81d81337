export { SendChangeOrdersScreen as default } from '../../../features/changeOrders/sending/SendChangeOrdersScreen';
