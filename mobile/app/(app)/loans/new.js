export { BorrowScreen as default } from '../../../src/features/loans/BorrowScreen';
