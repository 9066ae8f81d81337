export { ChangeOrderScreen as default } from '../../../../../features/changeOrders/detail/ChangeOrderScreen';
