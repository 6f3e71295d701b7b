export { Scene } from '../rig/scene';
export { startStandIn } from './stand-in';
