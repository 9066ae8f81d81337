export { NewItemScreen as default } from '../../../../features/changeOrders/form/NewItemScreen';
