const { execSync } = require('node:child_process');
const path = require('node:path');

module.exports = async function buildStandIn() {
  execSync('npm run --silent build:stand-in', {
    cwd: path.join(__dirname, '../../..'),
    stdio: 'pipe',
  });
};
