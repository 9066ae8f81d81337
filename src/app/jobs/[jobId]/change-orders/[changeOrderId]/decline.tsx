export { DeclineChangeOrderScreen as default } from '../../../../../features/changeOrders/detail/CancellationScreens';
