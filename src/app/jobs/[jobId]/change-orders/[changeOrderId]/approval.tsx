export { ApprovalNoteScreen as default } from '../../../../../features/changeOrders/detail/ApprovalNoteScreen';
