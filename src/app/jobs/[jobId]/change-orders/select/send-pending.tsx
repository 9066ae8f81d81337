export { SendPendingSelectionScreen as default } from '../../../../../features/changeOrders/tab/ChangeOrderSelectionScreens';
