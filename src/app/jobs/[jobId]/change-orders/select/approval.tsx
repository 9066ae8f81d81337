export { ApprovalSelectionScreen as default } from '../../../../../features/changeOrders/tab/ChangeOrderSelectionScreens';
