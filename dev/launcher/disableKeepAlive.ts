import { subscribe } from 'node:diagnostics_channel';
import type { ServerResponse } from 'node:http';

// In sequential mode, the emulator sends the function's name over IPC and then the request over HTTP. On a
// reused connection the request can arrive first and reach the previous function, so no connection is reused.
if (process.env.FUNCTION_DEBUG_MODE) {
  subscribe('http.server.request.start', (message) => {
    (message as { response: ServerResponse }).response.setHeader('Connection', 'close');
  });
}
