export { ApprovalNoteScreen as default } from '../../../features/changeOrders/remote/ApprovalNoteScreen';
