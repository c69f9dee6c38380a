module.exports = require('@companion/config/babel.cjs');
