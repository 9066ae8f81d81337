export { EditPaymentScreen as default } from '../../../../features/payments/PaymentScreens';
