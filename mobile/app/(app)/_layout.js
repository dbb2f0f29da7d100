export { SignedInLayout as default } from '../../src/navigation/SignedInLayout';
