export { BorrowerScreen as default } from '../../../../src/features/loans/BorrowerScreen';
