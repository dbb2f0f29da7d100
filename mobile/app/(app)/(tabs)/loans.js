export { LoansScreen as default } from '../../../src/features/loans/LoansScreen';
