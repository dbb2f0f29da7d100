export { LoanScreen as default } from '../../../src/features/loans/LoanScreen';
