// The real app's config.
module.exports = require('../../app.json');
