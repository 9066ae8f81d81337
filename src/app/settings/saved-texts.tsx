export { SavedTextsScreen as default } from '../../features/certificates/SavedTextsScreen';
