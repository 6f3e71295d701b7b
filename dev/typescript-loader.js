// `node --import tsx` leaves worker threads out on Node 20. Importing this file covers them too.
import { register } from 'tsx/esm/api';

register();
