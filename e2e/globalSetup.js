const { startPreviewServer } = require('./previewServer');

// Each worker loads the configuration again, after this has set PREVIEW_URL.
module.exports = async function setUpPreview() {
  const { baseUrl, stopServer } = await startPreviewServer();
  process.env.PREVIEW_URL = baseUrl;
  return stopServer;
};
