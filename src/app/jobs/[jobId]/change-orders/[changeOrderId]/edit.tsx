export { EditChangeOrderScreen as default } from '../../../../../features/changeOrders/form/EditChangeOrderScreen';
