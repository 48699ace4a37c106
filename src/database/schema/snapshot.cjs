// Node's `import()` takes JSON only with an attribute, which Metro refuses, so the snapshot is loaded through this module.
module.exports = require('./snapshot.json');
