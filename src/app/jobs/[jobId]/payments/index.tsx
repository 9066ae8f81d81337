export { BalanceScreen as default } from '../../../../features/payments/BalanceScreen';
