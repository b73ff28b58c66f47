globalThis.fetch = require('./fetchWithoutKeepAlive');
