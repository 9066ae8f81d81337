export { SendSignedSelectionScreen as default } from '../../../../../features/changeOrders/tab/ChangeOrderSelectionScreens';
