export { DeclineItemScreen as default } from '../../../../../features/changeOrders/detail/ClosureScreens';
