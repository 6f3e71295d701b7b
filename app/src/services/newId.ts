import { v4 } from 'uuid';

/** A client id: the server does the work once, however often a request with it arrives. */
export const newId = (): string => v4();
