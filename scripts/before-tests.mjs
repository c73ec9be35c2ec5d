// Tests start the server as it is shipped, so it is built first if its sources have changed.
export { buildServer as default } from './checkout.mjs';
