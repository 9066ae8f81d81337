export { NewChangeOrderScreen as default } from '../../../../features/changeOrders/form/NewChangeOrderScreen';
