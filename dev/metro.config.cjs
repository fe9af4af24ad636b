module.exports = require('../mobile/createMetroConfig').createMetroConfig(__dirname);
