import { closeOffices } from './office';

afterAll(closeOffices);
