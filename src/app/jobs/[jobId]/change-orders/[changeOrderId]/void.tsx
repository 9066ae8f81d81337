export { VoidChangeOrderScreen as default } from '../../../../../features/changeOrders/detail/CancellationScreens';
