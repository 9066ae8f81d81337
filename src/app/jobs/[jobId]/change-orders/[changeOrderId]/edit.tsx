export { EditItemScreen as default } from '../../../../../features/changeOrders/form/EditItemScreen';
