const nodeFetch = globalThis.fetch;

// Compiling a test file blocks the event loop for longer than the emulators keep an idle connection open.
// A request on a pooled connection would then fail, so each request gets a new one.
module.exports = function fetchWithoutKeepAlive(url, options = {}) {
  const headers = new Headers(options.headers);
  headers.set('connection', 'close');
  return nodeFetch(url, { ...options, headers });
};
