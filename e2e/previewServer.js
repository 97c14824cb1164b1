const { once } = require('node:events');
const { createServer } = require('node:http');
const handleRequest = require('serve-handler');

const SERVE_OPTIONS = {
  public: 'dev/dist',
  rewrites: [{ source: '**', destination: '/index.html' }],
};

/** Serves the exported preview on a free loopback port. */
async function startPreviewServer() {
  const server = createServer((request, response) =>
    handleRequest(request, response, SERVE_OPTIONS),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { baseUrl: `http://127.0.0.1:${server.address().port}`, stopServer: () => server.close() };
}

module.exports = { startPreviewServer };
