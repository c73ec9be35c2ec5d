// Builds what the package ships. npm runs this to pack it, and to install it from a git URL.
import { resolve } from 'node:path';
import { buildServer, buildWebApp, install, root } from './checkout.mjs';

// npm also runs it after every install in a checkout, where nothing needs building yet.
const { npm_command: command, npm_config_local_prefix: project = '' } = process.env;
const isCheckoutInstall = resolve(project) === resolve(root) && !['pack', 'publish'].includes(command);

if (!isCheckoutInstall) {
  install();
  buildWebApp();
  buildServer();
}
