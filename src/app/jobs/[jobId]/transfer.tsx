export { TransferJobScreen as default } from '../../../features/backup/TransferJobScreen';
