export { VoidItemScreen as default } from '../../../../../features/changeOrders/detail/ClosureScreens';
