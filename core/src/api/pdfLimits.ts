/** How long the server may queue and render one PDF before it sends the first byte. */
export const PDF_RENDER_TIMEOUT_MS = 120_000;
