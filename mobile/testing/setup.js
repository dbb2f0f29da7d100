import { closeOffices } from './office';

afterAll(closeOffices);

// A real server answers in its own time, so the renders that follow cannot be wrapped in `act`.
const logError = console.error;
console.error = (message, ...rest) => String(message).includes('not wrapped in act(') || logError(message, ...rest);
