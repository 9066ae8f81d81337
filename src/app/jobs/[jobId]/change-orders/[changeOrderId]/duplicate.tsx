export { DuplicateItemScreen as default } from '../../../../../features/changeOrders/form/DuplicateItemScreen';
