export { UnexpectedTab as default } from '../../../../features/changeOrders/tab/UnexpectedTab';
