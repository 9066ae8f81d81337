export { ItemScreen as default } from '../../../../../features/changeOrders/detail/ItemScreen';
