const path = require('node:path');

module.exports = {
  dependencies: { 'spell-checker': { root: path.join(__dirname, 'modules/spell-checker') } },
};
