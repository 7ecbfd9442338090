module.exports = require('../app/metroConfigFor')(__dirname);
