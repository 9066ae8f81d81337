export { NewPaymentScreen as default } from '../../../../features/payments/PaymentScreens';
