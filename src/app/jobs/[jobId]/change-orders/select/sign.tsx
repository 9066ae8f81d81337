export { SignSelectionScreen as default } from '../../../../../features/changeOrders/tab/ChangeOrderSelectionScreens';
