// `npm run build:web`: writes the web build to dist/.

import { exportWeb } from './release/export-web';
import { runCommand } from './shared/run-command';

runCommand(() => exportWeb('dist'));
