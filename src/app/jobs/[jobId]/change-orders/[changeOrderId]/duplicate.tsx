export { DuplicateChangeOrderScreen as default } from '../../../../../features/changeOrders/form/DuplicateChangeOrderScreen';
